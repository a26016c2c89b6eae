export const support = {
  choosePerson: "Choose a person",
  changePerson: "Choose someone else",
};
