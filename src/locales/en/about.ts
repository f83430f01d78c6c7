export const about = {
  title: 'About Centitakt',
  hint: 'Version, privacy and licences',
  version: 'Version %{version}',
  localTitle: 'All data stays on this device',
  local: 'Studies, lines and videos leave it only when you share an export or a backup.',
  privateTitle: 'No account, no tracking',
  private: 'Centitakt uses no cloud and no ads, and never connects to the internet.',
  licences: 'Open-source licences',
  noText: 'This package is published under the licence %{licence}.',
};
