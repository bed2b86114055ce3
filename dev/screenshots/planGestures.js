import { range } from "es-toolkit";
import assert from "node:assert/strict";

const STEP_COUNT = 12;
const FRAME_MS = 16;
const SETTLE_MS = 1500;

/** Real touch input on the plan, and measurements of where the plan and a marker are. */
export async function createPlanGestures(page) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, timeMs, touchPoints = []) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints, timestamp: timeMs / 1000 });
  const getSheetBox = () => page.getByTestId("plan-sheet").boundingBox();

  /** `getPoints(progress)` gives the fingers' points as `progress` goes from 0 to 1. */
  async function moveFingers(getPoints, { holdMs }) {
    // Velocity comes from these timestamps, so a busy machine does not slow a fling.
    const startMs = Date.now();
    await sendTouch("touchStart", startMs, getPoints(0));
    for (const step of range(1, STEP_COUNT + 1)) {
      await page.waitForTimeout(FRAME_MS);
      await sendTouch("touchMove", startMs + step * FRAME_MS, getPoints(step / STEP_COUNT));
    }
    await page.waitForTimeout(holdMs);
    await sendTouch("touchEnd", startMs + STEP_COUNT * FRAME_MS + holdMs);
    await page.waitForTimeout(SETTLE_MS);
  }

  return {
    getSheetBox,

    /** The position on the plan, from 0 to 1, that is under a point of the page. */
    async getPosition({ x, y }) {
      const box = await getSheetBox();
      return { x: (x - box.x) / box.width, y: (y - box.y) / box.height };
    },

    async tap({ x, y }) {
      await page.touchscreen.tap(x, y);
    },

    async doubleTap({ x, y }) {
      await page.mouse.dblclick(x, y);
      await page.waitForTimeout(SETTLE_MS);
    },

    pinch: ({ x, y }, startRadius, endRadius) =>
      moveFingers(
        (progress) => {
          const radius = startRadius + (endRadius - startRadius) * progress;
          return [
            { id: 0, x: x - radius, y },
            { id: 1, x: x + radius, y },
          ];
        },
        { holdMs: 200 },
      ),

    fling: ({ x, y }, distanceX) =>
      moveFingers((progress) => [{ x: x + distanceX * progress, y }], { holdMs: 0 }),
  };
}

export function assertSamePosition(actual, expected, tolerance) {
  const distance = Math.hypot(actual.x - expected.x, actual.y - expected.y);
  assert.ok(distance <= tolerance, `Position moved by ${distance}, more than ${tolerance}`);
}
