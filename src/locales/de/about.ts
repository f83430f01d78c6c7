import type { about as english } from '../en/about';

export const about: typeof english = {
  title: 'Über Centitakt',
  hint: 'Version, Datenschutz und Lizenzen',
  version: 'Version %{version}',
  localTitle: 'Alle Daten bleiben auf diesem Gerät',
  local:
    'Studien, Linien und Videos verlassen es nur, wenn Sie einen Export oder eine Sicherung teilen.',
  privateTitle: 'Kein Konto, kein Tracking',
  private: 'Centitakt nutzt keine Cloud und keine Werbung und verbindet sich nie mit dem Internet.',
  licences: 'Open-Source-Lizenzen',
  noText: 'Dieses Paket steht unter der Lizenz %{licence}.',
};
