import { buildSpreadsheet } from '../../../dev/standIn/timetableFixtures';
import { parseTimetable } from './parseTimetable';

const HEADERS = 'Fajr,Dhuhr,Asr,Maghrib,Isha';
const TIMES = '6:20,12:10,2:15,4:05,5:40';

const parseLines = (lines, answers) => parseTimetable(buildSpreadsheet(lines), { answers });
const listDates = parsed => parsed.days.map(({ day }) => day.date);

function parseDateCells(header, cells, answers) {
  return parseLines([`${header},${HEADERS}`, ...cells.map(cell => `${cell},${TIMES}`)], answers);
}

function readDay(headers, times) {
  return parseLines([`Date,${headers}`, `2027-01-01,${times}`]).days[0].day;
}

describe('columns', () => {
  it('names a column of times that it does not import', () => {
    const parsed = parseLines([`Date,${HEADERS},Midnight`, `2027-01-01,${TIMES},23:15`]);

    expect(parsed.skippedTimeColumns).toEqual(['Midnight']);
  });

  it.each([
    'Fadjr,Dhohr,Asr,Magreb,Ishaa',
    'Sobh,Dohr,Assr,Maghreb,Icha',
    'İmsak,Öğle,İkindi,Akşam,Yatsı',
    'Sabahu,Dreka,Ikindia,Akshami,Jacia',
    'Subuh,Dzuhur,Ashar,Maghrib,Isya',
    'الفجر,الظهر,العصر,المغرب,العشاء',
    'fajr_begins,zuhrStart,ASR,Iftar,Esha',
  ])('recognizes the headers %s', headers => {
    expect(parseLines([`Date,${headers}`, `2027-01-01,${TIMES}`])).toMatchObject({
      missingPrayers: [],
      isMappingInferred: false,
    });
  });

  it('gives a bare Iqamah column to the prayer on its left', () => {
    expect(readDay('Fajr,Iqamah,Dhuhr,Iqamah', '6:20,6:45,12:10,1:00').dhuhr.iqamah).toBe('13:00');
  });

  it('does not give the Jumu’ah iqamah to the prayer on its left', () => {
    expect(readDay('Fajr,Dhuhr,Jumuah,Iqamah', '6:20,12:10,1:00,1:30').dhuhr.iqamah).toBeNull();
  });

  it('reads the second column of every prayer as its iqamah', () => {
    const day = readDay('fajr1,fajr2,asr1,asr2,isha1,isha2', '6:20,6:45,2:15,2:30,5:40,7:30');

    expect(day.asr).toEqual({ adhan: '14:15', iqamah: '14:30' });
  });

  it('does not read a second Asr alone as its iqamah', () => {
    expect(readDay('Fajr,Asr 1,Asr 2,Isha', '6:20,1:45,2:15,5:40').asr.iqamah).toBeNull();
  });

  it('takes the standard Asr when the Hanafi one comes first', () => {
    expect(readDay('Fajr,Asr Hanafi,Asr', '6:20,2:15,1:45').asr.adhan).toBe('13:45');
  });

  it('ignores the time at which a prayer ends', () => {
    expect(readDay('Fajr,Fajr Ends,Isha,Isha Ends', '6:20,8:03,5:40,11:30').isha.iqamah).toBeNull();
  });

  it('gives an iqamah column to the prayer of its initial', () => {
    expect(readDay('Zuhr,Isha,Z Iqama', '12:10,5:40,1:00').dhuhr.iqamah).toBe('13:00');
  });

  it('infers the iqamah under a merged prayer header', () => {
    const day = readDay(
      'Fajr,,Dhuhr,,Asr,,Maghrib,,Isha',
      '6:20,6:45,12:10,1:00,2:15,2:30,4:05,4:10,5:40,7:30',
    );

    expect(day.isha.iqamah).toBe('19:30');
  });

  it('takes Fajr from the end of suhoor when its own cell is empty', () => {
    expect(readDay('Sehri Ends,Fajr Start,Iftar', '5:43,,5:29').fajr.adhan).toBe('05:43');
  });

  it('reads prayer names above Begins and Jamaat', () => {
    const { days } = parseLines([
      'Date,Fajr,,Isha,',
      ',Begins,Jamaat,Begins,Jamaat',
      '2027-01-01,6:20,6:45,5:40,7:30',
    ]);

    expect(days[0].day.isha).toEqual({ adhan: '17:40', iqamah: '19:30' });
  });

  it('reads Beginning and Jamaat above prayer names', () => {
    const { days } = parseLines([
      ',Jamaat times,,Beginning times',
      'Date,Fajr,Isha,Fajr,Isha',
      '2027-01-01,6:45,7:30,6:20,5:40',
    ]);

    expect(days[0].day.isha).toEqual({ adhan: '17:40', iqamah: '19:30' });
  });

  it('reads plain headers as iqamah times when the title says so', () => {
    const { days } = parseLines(['Iqamah times', `Date,${HEADERS}`, `2027-01-01,${TIMES}`]);

    expect(days[0].day.fajr).toEqual({ adhan: null, iqamah: '06:20' });
  });

  it('infers the six usual columns without a header', () => {
    const { days } = parseLines(['2027-01-01,6:20,8:03,12:09,2:17,4:05,5:42']);

    expect(days[0].day.asr.adhan).toBe('14:17');
  });

  it('tells six Jafari columns from the six usual ones', () => {
    const { days } = parseLines(['2027-01-01,6:10,6:20,7:50,12:20,4:50,5:05']);

    expect(days[0].day).toMatchObject({
      fajr: { adhan: '06:20' },
      asr: { adhan: null },
      maghrib: { adhan: '17:05' },
    });
  });

  it('proposes no prayer when no known layout fits', () => {
    expect(parseLines(['2027-01-01,9:00,9:30,8:00']).status).toBe('noPrayerColumn');
  });

  it('names a block whose columns differ, and leaves it out', () => {
    const parsed = parseLines([
      `Date,${HEADERS}`,
      `2027-01-01,${TIMES}`,
      `Date,Imsak,${HEADERS}`,
      `2027-01-02,6:10,${TIMES}`,
    ]);

    expect(parsed).toMatchObject({
      days: [{ rowNumber: 2 }],
      problems: [{ kind: 'differentColumns', rowNumber: 4 }],
    });
  });
});

describe('dates', () => {
  it('decides month-first from the whole column', () => {
    expect(listDates(parseDateCells('Date', ['01/12/2027', '01/13/2027']))).toEqual([
      '2027-01-12',
      '2027-01-13',
    ]);
  });

  it('asks for the order when both fit', () => {
    expect(parseDateCells('Date', ['01/03/2027', '02/03/2027']).questions).toEqual(['dateOrder']);
  });

  it('reads a two-digit year first when that makes the days consecutive', () => {
    expect(listDates(parseDateCells('Date', ['18-01-01', '18-01-02']))).toEqual([
      '2018-01-01',
      '2018-01-02',
    ]);
  });

  it('asks for the month and year of bare day numbers', () => {
    expect(parseDateCells('Day', ['1', '2'])).toMatchObject({
      status: 'unansweredQuestion',
      questions: ['month', 'year'],
    });
  });

  it('continues into the next month when day numbers restart', () => {
    expect(listDates(parseDateCells('Feb/Mar', ['27', '28', '1'], { year: 2027 })).at(-1)).toBe(
      '2027-03-01',
    );
  });

  it('continues into the next year after December', () => {
    expect(listDates(parseDateCells('Date', ['31 Dec', '1 Jan'], { year: 2027 }))).toEqual([
      '2027-12-31',
      '2028-01-01',
    ]);
  });

  it('reads a newest-first table across New Year', () => {
    expect(listDates(parseDateCells('Date', ['2 Jan', '1 Jan', '31 Dec'], { year: 2027 }))).toEqual(
      ['2027-12-31', '2028-01-01', '2028-01-02'],
    );
  });

  it('reads newest-first day numbers across the end of a month', () => {
    expect(listDates(parseDateCells('Day', ['2', '1', '31'], { year: 2027, month: 3 }))).toEqual([
      '2027-03-31',
      '2027-04-01',
      '2027-04-02',
    ]);
  });

  it('counts Ramadan days from the start date', () => {
    expect(listDates(parseDateCells('Ramadan', ['1', '2'], { startDate: '2027-02-08' }))).toEqual([
      '2027-02-08',
      '2027-02-09',
    ]);
  });

  it('does not shift March when a table without 29 February is applied to a leap year', () => {
    expect(listDates(parseDateCells('Month,Day', ['2,28', '3,1'], { year: 2028 }))).toEqual([
      '2028-02-28',
      '2028-03-01',
    ]);
  });

  it('takes the month from the heading of each block', () => {
    const parsed = parseLines([
      'Prayer times for January 2027',
      `Day,${HEADERS}`,
      `1,${TIMES}`,
      '* Times may change on 28 March',
      `June,${HEADERS}`,
      `2,${TIMES}`,
    ]);

    expect(listDates(parsed)).toEqual(['2027-01-01', '2027-06-02']);
  });

  it('takes the month from the name of each sheet', () => {
    const { rows } = buildSpreadsheet([`Day,${HEADERS}`, `1,${TIMES}`]).sheets[0];
    const sheets = [
      { name: 'Jan', rows },
      { name: 'Feb', rows },
    ];

    expect(listDates(parseTimetable({ fileName: 'times 2027.xlsx', sheets }))).toEqual([
      '2027-01-01',
      '2027-02-01',
    ]);
  });
});

describe('cells', () => {
  it('reads an iqamah written as minutes after the adhan', () => {
    expect(readDay('Fajr,Isha,Iqamah', '6:20,5:40,+10').isha.iqamah).toBe('17:50');
  });

  it('repeats the time above a ditto mark', () => {
    const { days } = parseLines([
      `Date,${HEADERS},Iqamah`,
      `2027-01-01,${TIMES},7:30`,
      `2027-01-02,${TIMES},"`,
    ]);

    expect(days[1].day.isha.iqamah).toBe('19:30');
  });
});

describe('problems', () => {
  it('names a date that does not exist, and keeps the other rows', () => {
    expect(parseDateCells('Date', ['2018-02-28', '2018-02-29', '2018-03-01'])).toMatchObject({
      days: [{ rowNumber: 2 }, { rowNumber: 4 }],
      problems: [{ kind: 'invalidDate', rowNumber: 3, value: '2018-02-29' }],
    });
  });

  it.each([
    ['iqamahBeforeAdhan', '5:30'],
    ['invalidTime', '8;45'],
    ['invalidTime', '10'],
  ])('names %s for the iqamah %s, and keeps its adhan', (kind, iqamah) => {
    expect(parseLines([`Date,${HEADERS},Iqamah`, `2027-01-01,${TIMES},${iqamah}`])).toMatchObject({
      days: [{ day: { isha: { adhan: '17:40', iqamah: null } } }],
      problems: [{ kind, rowNumber: 2, field: 'isha.iqamah' }],
    });
  });

  it.each([
    ['duplicateDate', '2027-01-10'],
    ['missingDates', '2027-01-12'],
    ['dateOutOfSequence', '2027-01-01'],
  ])('names %s when %s follows 2027-01-10', (kind, date) => {
    expect(parseDateCells('Date', ['2027-01-10', date]).problems).toEqual([
      { kind, rowNumber: 3, date },
    ]);
  });

  it('warns of a prayer whose cell is empty', () => {
    const { problems } = parseLines([
      `Date,${HEADERS}`,
      '2027-01-01,6:20,,2:15,4:05,5:40',
      `2027-01-02,${TIMES}`,
    ]);

    expect(problems).toMatchObject([{ kind: 'missingTime', field: 'dhuhr.adhan' }]);
  });

  it('warns when the weekday does not fit the answered year', () => {
    expect(parseDateCells('Day,Date', ['Thu,1 Jan'], { year: 2027 }).problems).toMatchObject([
      { kind: 'weekdayMismatch' },
    ]);
  });

  it('warns of an adhan far from those of the adjacent days', () => {
    const { problems } = parseLines([
      'Date,Fajr,Isha',
      '2027-01-01,6:20,5:40',
      '2027-01-02,5:20,5:41',
      '2027-01-03,6:20,5:42',
    ]);

    expect(problems).toMatchObject([{ kind: 'unusualTime', rowNumber: 3 }]);
  });
});

describe('blank iqamah cells', () => {
  function parseIqamahCells(cells, answers) {
    const lines = cells.map((cell, index) => `2027-01-0${index + 1},${TIMES},${cell}`);
    return parseLines([`Date,${HEADERS},Isha Iqamah`, ...lines], answers);
  }

  const listIqamahs = parsed => parsed.days.map(({ day }) => day.isha.iqamah);

  it('repeat the time above them in a mostly blank column', () => {
    const parsed = parseIqamahCells(['7:30', '', '7:45', '']);

    expect(listIqamahs(parsed)).toEqual(['19:30', '19:30', '19:45', '19:45']);
  });

  it('raise a question in a mostly blank column', () => {
    expect(parseIqamahCells(['7:30', '', '']).questions).toEqual(['blankIqamahs']);
  });

  it('stay blank when the answer is skip', () => {
    const parsed = parseIqamahCells(['7:30', '', ''], { blankIqamahs: 'skip' });

    expect(listIqamahs(parsed)).toEqual(['19:30', null, null]);
  });

  it('stay blank in a mostly filled column', () => {
    expect(listIqamahs(parseIqamahCells(['7:30', '', '7:30']))).toEqual(['19:30', null, '19:30']);
  });
});
