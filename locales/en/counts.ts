export const counts = {
  all: '{{cars}}, {{entries}} and {{documents}}',
  cars_one: '{{number}}\u00A0car',
  cars_other: '{{number}}\u00A0cars',
  entries_one: '{{number}}\u00A0entry',
  entries_other: '{{number}}\u00A0entries',
  documents_one: '{{number}}\u00A0document',
  documents_other: '{{number}}\u00A0documents',
};
