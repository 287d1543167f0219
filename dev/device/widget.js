/** With `hasWidget`, a home-screen widget. `document` is what the app last left for it. */
export const widget = ({ hasWidget }) => {
  const standIn = {
    document: null,
    setDays: async document => {
      standIn.document = JSON.parse(JSON.stringify(document));
    },
  };
  return { widget: hasWidget ? standIn : null };
};
