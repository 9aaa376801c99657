import { createSquare } from '../test/support/geometry';
import { formatCoordinateLines, parseCoordinateLines } from './coordinateText';

it.each([
  '18.52, 73.85',
  '18.52,73.85',
  ' 18.52\t73.85\r\n\n',
  '(18.52, 73.85),',
  '18.52° N, 73.85° E',
  '18.52N 73.85E',
  `18°31'12.0"N 73°51'00.0"E`,
  '१८.५२, ७३.८५',
])('reads %j', (text) => {
  expect(parseCoordinateLines(text)).toEqual({ ok: true, points: [{ lat: 18.52, lng: 73.85 }] });
});

it('reads southern and western coordinates as negative', () => {
  expect(parseCoordinateLines('-1.5, 2.5 W').points).toEqual([{ lat: -1.5, lng: -2.5 }]);
});

it.each([
  ['18.52', 'unreadable'],
  ['18,52 73,85', 'unreadable'],
  ['near the well', 'unreadable'],
  ['185.2, 73.85', 'outOfRange'],
  [`18°75'N 73°51'E`, 'outOfRange'],
  ['73.85, 18.52', 'swapped'],
])('names the line and the cause for %j', (line, errorCode) => {
  expect(parseCoordinateLines(`18.5, 73.8\n\n${line}`)).toEqual({ ok: false, errorCode, lineNumber: 3 });
});

it('reads back the points that it formats', () => {
  expect(parseCoordinateLines(formatCoordinateLines(createSquare())).points).toEqual(createSquare());
});
