import { getPlanCrop } from "./getPlanCrop.js";

const DRAWING = { width_px: 1200, height_px: 800 };
const VIEWPORT = { width: 100, height: 50 };

test("a pin in the middle of the plan is in the middle of the viewport", () => {
  expect(getPlanCrop(DRAWING, { x: 0.5, y: 0.5 }, VIEWPORT)).toEqual({
    x: -100,
    y: -75,
    width: 300,
    height: 200,
  });
});

test("for a pin in a corner, the plan still fills the viewport", () => {
  expect(getPlanCrop(DRAWING, { x: 1, y: 0 }, VIEWPORT)).toMatchObject({ x: -200, y: 0 });
});
