import type { sample as english } from '../en/sample';

export const sample: typeof english = {
  section: 'Beispiel',
  load: 'Beispiellinie laden',
  loadHint: 'Eine Getriebemotor-Montage mit fünf Studien zum Ausprobieren',
  open: 'Beispiellinie öffnen',
  delete: 'Beispieldaten löschen',
  deleteTitle: 'Beispieldaten löschen?',
  deleteMessage:
    'Die Beispiellinie und ihre Studien werden gelöscht, auch Zeiten, die Sie dort ergänzt haben. Ihre eigenen Studien und Linien bleiben erhalten.',
  deleted: 'Beispieldaten gelöscht',
  records: {
    lineName: 'Montage Getriebemotor',
    part: 'Getriebemotor GM 40',
    revisionNote: 'Lager jetzt an der Presse bereitgestellt',
    buffer: 'Regal',
    conveyor: 'Rollenbahn',
    testBench: 'Prüfstand',
    studies: {
      housing: {
        name: 'Gehäuse vorbereiten',
        workplace: 'Station 10',
        stepNames: 'Gehäuse greifen\nSitze reinigen\nDichtring einsetzen\nWeitergeben',
      },
      bearings: {
        name: 'Lager einpressen',
        workplace: 'Station 20',
        stepNames: 'Lager holen\nLager ansetzen\nEinpressen\nSitz prüfen\nIns Regal legen',
      },
      gearbox: {
        name: 'Getriebe montieren',
        workplace: 'Station 30',
        stepNames: 'Wellen einsetzen\nZahnräder fügen\nFetten\nSpiel prüfen\nDeckel verschrauben',
      },
      motor: {
        name: 'Motor anbauen',
        workplace: 'Station 40',
        stepNames: 'Motor holen\nFlansch ausrichten\nSchrauben anziehen\nKabel anschließen',
      },
      packing: { name: 'Verpacken', workplace: 'Station 60', stepNames: 'Etikettieren und packen' },
    },
  },
};
