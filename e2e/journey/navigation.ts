export function goBack({ app, t }) {
  return app.pressControl(t('common.back'));
}

/** `tab` is a key of `common.tabs`. */
export function openTab({ app, t }, tab) {
  return app.pressControl(t(`common.tabs.${tab}`), 'tab');
}
