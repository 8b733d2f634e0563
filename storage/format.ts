import * as v from 'valibot';

const FORMAT_VERSION = 1;

const Envelope = v.pipe(v.string(), v.parseJson(), v.object({ data: v.unknown() }));

export function pack(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** The stored data, still to be validated. Undefined when there is none or it is damaged. */
export function unpack(text: string | null): unknown {
  const envelope = v.safeParse(Envelope, text);
  return envelope.success ? envelope.output.data : undefined;
}
