export const ROW_LIST_LABELS = {
  ingredients: {
    title: 'Ingredients',
    line: 'Ingredient',
    placeholder: 'Type or paste ingredients',
    headingPlaceholder: 'Heading, like “For the sauce”',
  },
  steps: {
    title: 'Steps',
    line: 'Step',
    placeholder: 'Type or paste steps',
    headingPlaceholder: 'Heading, like “Make the sauce”',
  },
};
