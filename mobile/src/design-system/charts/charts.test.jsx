import {render, screen} from '@testing-library/react-native';
import {BarChart, DonutChart, LineChart, RatioBar} from '..';

const DATA = [
  {label: 'Won', value: 6},
  {label: 'Lost', value: 2},
];

test('names a donut chart with its total', () => {
  render(<DonutChart label="Deals" data={DATA} />);

  expect(screen.getByRole('img')).toHaveAccessibleName('Deals, total 8');
});

test('names each bar with its formatted value', () => {
  render(<BarChart data={DATA} formatValue={value => `$${value}`} />);

  expect(screen.getByRole('img', {name: 'Lost, $2'})).toBeOnTheScreen();
});

test('names a ratio bar with every segment', () => {
  render(<RatioBar data={DATA} />);

  expect(screen.getByRole('img')).toHaveAccessibleName('Won 6, Lost 2');
});

test('names a line chart with its end points and zero crossing', () => {
  const points = [
    {x: 0, y: -10},
    {x: 25, y: 40},
  ];

  render(
    <LineChart
      label="Savings"
      points={points}
      formatX={x => `Year ${x}`}
      crossingLabel="Paid back"
    />,
  );

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Savings. Year 0: -10. Paid back. Year 25: 40',
  );
});
