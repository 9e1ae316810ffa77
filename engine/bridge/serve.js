/**
 * A hidden view's end of the line to the app. `start()` resolves with `{ atOnce, answer }`, and
 * `answer(request, { read, signal })` never rejects. All that crosses must be JSON on a phone.
 */
export async function serve(app, start) {
  let server;
  try {
    server = await start();
  } catch (error) {
    return app.failedToStart(error.message);
  }
  const underWay = new Map();

  async function take(id, request) {
    const controller = new AbortController();
    underWay.set(id, controller);
    const read = (...what) => app.read(id, ...what);
    const answer = await server.answer(request, { read, signal: controller.signal });
    underWay.delete(id);
    await app.reply(id, answer);
  }

  await app.started(server.atOnce);
  for (;;) {
    const { id, request, cancel } = await app.receive();
    if (cancel) underWay.get(id)?.abort();
    else take(id, request);
  }
}
