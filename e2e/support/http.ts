/** Sends JSON and returns the parsed reply. Throws unless the status is 2xx. */
export async function requestJson<Reply = void>(
  method: string,
  url: string,
  body?: object,
): Promise<Reply> {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  await assertSuccess(method, response);
  const text = await response.text();
  return text === '' ? (undefined as Reply) : JSON.parse(text);
}

export async function assertSuccess(
  method: string,
  response: Response,
): Promise<void> {
  if (!response.ok) {
    throw new Error(
      `${method} ${response.url} returned ${response.status}: ${await response.text()}`,
    );
  }
}
