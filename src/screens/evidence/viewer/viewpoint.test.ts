import { moved, movementOf, opening, turnOf, WHOLE } from './viewpoint';

const photo = { width: 2000, height: 2500 };
const stage = { width: 400, height: 600 };
const at = (...xs) => xs.map(x => ({ x, y: 0 }));

test('a pinch keeps the spot between the fingers where it is', () => {
  const pinch = movementOf(at(40, 60), at(30, 70));
  expect(moved(WHOLE, pinch, photo, stage)).toEqual({ zoom: 2, x: -50, y: 0 });
});

test('a drag stops at the edge of the photo', () => {
  const drag = movementOf(at(0), at(900));
  expect(moved({ ...WHOLE, zoom: 2 }, drag, photo, stage)).toEqual({
    zoom: 2,
    x: 200,
    y: 0,
  });
});

test('lifting one of two fingers moves nothing', () => {
  expect(movementOf(at(0, 100), at(100))).toEqual({});
});

test('zoom runs from the whole photo to a point for each pixel', () => {
  expect(moved(WHOLE, { factor: 0.1 }, photo, stage).zoom).toBe(1);
  expect(moved(WHOLE, { factor: 99 }, photo, stage).zoom).toBe(5);
});

test('a long screenshot opens across the whole width, at its top', () => {
  expect(opening({ width: 1000, height: 7500 }, stage)).toEqual({
    zoom: 5,
    x: 0,
    y: 1200,
  });
  expect(opening(photo, stage)).toEqual(WHOLE);
});

test('a sideways drag turns the page, unless it is moving a zoomed photo', () => {
  const turn = (x, y, zoom) =>
    turnOf({ x, y }, { ...WHOLE, zoom }, photo, stage);
  expect([turn(-90, 0, 1), turn(90, 20, 1)]).toEqual([1, -1]);
  expect([turn(-20, 0, 1), turn(-90, 80, 1), turn(-90, 0, 2)]).toEqual([
    0, 0, 0,
  ]);
});
