export const statistics = {
  accuracy: {
    unknown: 'Accuracy needs 2 complete cycles',
    sufficient: '±%{epsilon}, enough cycles',
    insufficient: {
      one: '±%{epsilon}, about 1 more cycle',
      other: '±%{epsilon}, about %{count} more cycles',
    },
  },
};
