export function getConnection(app) {
  return app.stores.connection.getState();
}

export function getToast(app) {
  return app.stores.feedback.getState().toast;
}

export function getLogEntries(app) {
  return app.stores.commandLog.getState().entries;
}
