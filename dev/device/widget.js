/** The home screen's widget. `document` is what the app last left for it. */
export const widget = () => {
  const standIn = {
    document: null,
    setDays: async document => {
      standIn.document = JSON.parse(JSON.stringify(document));
    },
  };
  return { widget: standIn };
};
