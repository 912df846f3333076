import { getPaperSize } from './paper-size';

test.each(['US', 'CA', 'MX', 'PH'])('region %s uses Letter', (regionCode) => {
    expect(getPaperSize(regionCode)).toMatchObject({ width: 612, height: 792 });
});

test.each(['GB', 'BR', 'JP', null])('region %s uses A4', (regionCode) => {
    expect(getPaperSize(regionCode)).toMatchObject({ width: 595, height: 842 });
});
