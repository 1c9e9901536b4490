import { buildWidgetChart } from '../../../src/domain/widgets/widgetChart';

describe('buildWidgetChart', () => {
  it('normalizes the readings and the target range', () => {
    const temperatures = [
      { takenAt: 0, value: 19 },
      { takenAt: 100, value: 42 },
      { takenAt: 400, value: 60 },
    ];
    expect(buildWidgetChart(temperatures, { min: 55, max: 65 })).toEqual({
      points: [
        { x: 0, y: 0.04 },
        { x: 0.25, y: 0.5 },
        { x: 1, y: 0.86 },
      ],
      targetRange: { lower: 0.76, upper: 0.96 },
    });
  });

  it('keeps one point of simultaneous readings', () => {
    const temperatures = [
      { takenAt: 100, value: 50 },
      { takenAt: 100, value: 56 },
    ];
    expect(buildWidgetChart(temperatures).points).toEqual([{ x: 0.5, y: 0.8 }]);
  });
});
