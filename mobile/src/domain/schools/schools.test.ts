import fc from 'fast-check';

import { getDistanceKilometers } from './coordinates';
import { findSchool, getStoredSchoolName, SCHOOLS, suggestSchools } from './schools';

const BEIJING = { latitude: 39.9, longitude: 116.4 };
const SHANGHAI = { latitude: 31.2, longitude: 121.5 };

describe('SCHOOLS', () => {
  it('lists at least 300 schools', () => {
    expect(SCHOOLS.length).toBeGreaterThanOrEqual(300);
  });

  it('uses no name twice', () => {
    const names = SCHOOLS.flatMap(({ name }) => [name.en, name.zh]);

    expect(new Set(names).size).toBe(names.length);
  });
});

describe('getDistanceKilometers', () => {
  it('measures about 1,070 km from Beijing to Shanghai', () => {
    expect(getDistanceKilometers(BEIJING, SHANGHAI)).toBeCloseTo(1070, -1);
  });
});

describe('findSchool', () => {
  it('ignores case, width and surrounding spaces', () => {
    expect(findSchool('  ＦＵＤＡＮ university ')?.name.zh).toBe('复旦大学');
  });
});

describe('getStoredSchoolName', () => {
  it('stores a listed school by its English name', () => {
    expect(getStoredSchoolName('北京大学')).toBe('Peking University');
  });

  it('keeps an unlisted school as typed', () => {
    expect(getStoredSchoolName('Riverside School')).toBe('Riverside School');
  });
});

describe('suggestSchools', () => {
  it('suggests nothing without a query or an origin', () => {
    expect(suggestSchools('  ', null)).toEqual([]);
  });

  it('matches words in any order', () => {
    expect(suggestSchools('normal hunan', null)[0]?.name.zh).toBe('湖南师范大学');
  });

  it('matches part of a Chinese name', () => {
    expect(suggestSchools('同济', null).map(({ name }) => name.en)).toEqual(['Tongji University']);
  });

  it('puts the nearest matching school first', () => {
    expect(suggestSchools('交通大学', SHANGHAI)[0]?.name.zh).toBe('上海交通大学');
  });

  it('orders by distance from any origin', () => {
    const origins = fc.record({
      latitude: fc.integer({ min: -90, max: 90 }),
      longitude: fc.integer({ min: -180, max: 180 }),
    });

    fc.assert(
      fc.property(origins, (origin) => {
        const distances = suggestSchools('', origin).map(({ coordinates }) =>
          getDistanceKilometers(origin, coordinates),
        );
        expect(distances).toEqual([...distances].sort((first, second) => first - second));
      }),
      { seed: 1, numRuns: 25 },
    );
  });
});
