import type { UseMutationResult } from '@tanstack/react-query';

/** What a mutation hook returns. */
export type Action<Input = void, Result = void> = UseMutationResult<Result, Error, Input>;
