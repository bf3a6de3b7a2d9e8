import { Failure } from '../../src/lib/errors';
import { inspect } from './inspect';

function withTwoDecimals(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(2)) : value;
}

inspect(process.argv.slice(2)).then(
  (report) => console.log(JSON.stringify(report, withTwoDecimals, 2)),
  (error: unknown) => {
    console.error(error instanceof Failure ? error.message : error);
    process.exitCode = 1;
  },
);
