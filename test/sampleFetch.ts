import { sampleReply } from '@/dev/standIn';

/** A `fetch` that the stand-in answers, in the scenario of the moment. A slow reply never comes. */
export const sampleFetch = (scenario) => async (url, request) => {
  const reply = sampleReply(url, Date.now(), scenario(), request?.headers);
  if (!reply) throw new TypeError('Network request failed');
  if (reply.delayMs) await new Promise(() => {});
  return {
    ok: reply.status < 300,
    status: reply.status,
    headers: new Headers(reply.headers),
    text: async () => reply.body,
  };
};
