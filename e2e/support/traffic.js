const APP_FILE = /^GET \/(|worker|icon\.svg|static\/[\w.-]+)$/;

/** Starts recording. `all` fills with every request; `sent()` leaves out the fetching of the app's own files. */
export function recordTraffic(page, baseURL) {
  const all = [];
  page.on('websocket', (socket) => all.push({line: socket.url()}));
  page.context().on('request', (request) =>
    all.push({
      line: `${request.method()} ${request.url().replace(baseURL, '')}`,
      headers: request.headers(),
      body: request.postData(),
    }),
  );
  return {all, sent: () => all.filter(({line}) => !APP_FILE.test(line))};
}

export const linesOf = (requests) => requests.map(({line}) => line);
