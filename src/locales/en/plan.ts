export const plan = {
  periods: {
    current: { week: 'This week {{spent}} of {{budget}}', month: 'This month {{spent}} of {{budget}}' },
    other: { week: 'Week of {{date}}: {{spent}} of {{budget}}', month: '{{date}}: {{spent}} of {{budget}}' },
    perDay_one: '{{amount}} left for today',
    perDay_other: '{{amount}} a day for {{count, number}} days',
  },
} as const;
