export const QUALITY_RATINGS = [
  { value: 1, label: 'Poor', description: 'Sour, slimy or barely broken down' },
  { value: 2, label: 'Rough', description: 'Lumpy, but it will do as mulch' },
  {
    value: 3,
    label: 'Good',
    description: 'Earthy, with some bits to sieve out',
  },
  { value: 4, label: 'Great', description: 'Dark and crumbly' },
  {
    value: 5,
    label: 'Black gold',
    description: 'Fine, with the smell of a forest floor',
  },
];
