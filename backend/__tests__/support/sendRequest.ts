/** Sends a request that `BackendClient` cannot. `route` is a method and a path; `text` is sent unchanged. */
export async function sendRequest(
  baseUrl,
  route,
  { token, json, text = JSON.stringify(json), headers } = {},
) {
  const [method, path] = route.split(' ');
  const response = await fetch(baseUrl + path, {
    method,
    body: text,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  const responseText = await response.text();
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: responseText && JSON.parse(responseText),
  };
}
