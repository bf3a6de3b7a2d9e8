import { API_HEADER } from '../../domain/apiHeader';

export const loseRequest = () => Promise.reject(new TypeError('Network request failed'));
export const loseReply = (sendOn) => sendOn().then(loseRequest);
export const answerWith = (status, body) => () =>
  new Response(JSON.stringify(body), { status, headers: { [API_HEADER]: '1' } });
