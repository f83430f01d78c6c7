export const sample = {
  section: 'Sample',
  load: 'Load sample line',
  loadHint: 'A gear motor assembly line with five studies to explore',
  open: 'Open sample line',
  delete: 'Delete sample data',
  deleteTitle: 'Delete the sample data?',
  deleteMessage:
    'The sample line and its studies are deleted, including any times you added to them. Your own studies and lines stay.',
  deleted: 'Sample data deleted',
  records: {
    lineName: 'Gear motor assembly',
    part: 'Gear motor GM 40',
    revisionNote: 'Bearings now supplied at the press',
    buffer: 'Rack',
    conveyor: 'Roller conveyor',
    testBench: 'Test bench',
    studies: {
      housing: {
        name: 'Prepare housing',
        workplace: 'Station 10',
        stepNames: 'Pick housing\nClean seats\nFit shaft seal\nPass on',
      },
      bearings: {
        name: 'Press bearings',
        workplace: 'Station 20',
        stepNames: 'Fetch bearings\nPosition bearings\nPress in\nCheck seating\nPlace in rack',
      },
      gearbox: {
        name: 'Assemble gearbox',
        workplace: 'Station 30',
        stepNames: 'Insert shafts\nFit gears\nApply grease\nCheck backlash\nBolt cover',
      },
      motor: {
        name: 'Mount motor',
        workplace: 'Station 40',
        stepNames: 'Fetch motor\nAlign flange\nTighten bolts\nConnect cable',
      },
      packing: { name: 'Pack', workplace: 'Station 60', stepNames: 'Label and pack' },
    },
  },
};
