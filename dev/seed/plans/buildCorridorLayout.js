import * as symbols from "./planSymbols.js";

const ROOM_WIDTH = 300;
const ROOM_HEIGHT = 350;
const ROOM_ORIGINS = [
  [100, 110],
  [400, 110],
  [700, 110],
  [100, 580],
  [400, 580],
];
const FIRE_WALLS = [
  [100, 460, 1000, 460],
  [100, 580, 1000, 580],
  [400, 110, 400, 930],
  [700, 110, 700, 460],
  [700, 580, 700, 930],
  [840, 580, 840, 930],
];

function drawRoom([x, y], name) {
  const isNorth = y === 110;
  const windowY = isNorth ? y : y + ROOM_HEIGHT;
  const tables = [40, 125, 210].flatMap((offsetX) =>
    [75, 235].map((offsetY) => symbols.drawTable(x + offsetX, y + offsetY)),
  );
  return [
    ...tables,
    symbols.drawWindow(x + 80, windowY, 0, 90),
    symbols.drawWindow(x + 220, windowY, 0, 90),
    symbols.drawText(x + ROOM_WIDTH / 2, y + 172, name.toUpperCase(), { size: 15, weight: 700 }),
    symbols.drawRoomLabel(x + ROOM_WIDTH / 2, y + 178, "", "62.4 m²"),
  ];
}

/** Five named rooms, a plant room and a stair off one corridor: `{ grid, fragments, assets }`. */
export function buildCorridorLayout(roomNames) {
  const doors = [
    ...ROOM_ORIGINS.map(([x, y], index) => ({
      x: x + 150,
      ...(y === 110 ? { y: 460, angle: 0 } : { y, angle: 180 }),
      description: `${roomNames[index]} door`,
    })),
    { x: 400, y: 520, angle: 90, description: "Cross-corridor door" },
    { x: 920, y: 580, angle: 180, description: "Stair A door" },
  ];
  return {
    grid: { columns: [100, 400, 700, 1000], rows: [110, 460, 580, 930] },
    fragments: [
      ...FIRE_WALLS.map((wall) => symbols.drawFireWall(...wall)),
      symbols.drawExternalWall(100, 110, 900, 820),
      ...ROOM_ORIGINS.flatMap((origin, index) => drawRoom(origin, roomNames[index])),
      ...doors.map((door) => symbols.drawDoor(door.x, door.y, door.angle)),
      symbols.drawDoor(100, 520, 270, 44),
      symbols.drawDoor(840, 890, 270, 30),
      symbols.drawStair(848, 700, 142, 132),
      symbols.drawShaft(715, 790, 70, 70),
      symbols.drawDuct(770, 500, 690, 580),
      symbols.drawPipes(700, 730),
      symbols.drawRoomLabel(770, 740, "Plant"),
      symbols.drawRoomLabel(920, 670, "Stair A", "Protected"),
      symbols.drawRoomLabel(620, 524, "Corridor"),
    ],
    assets: [
      ...doors.map((door) => ({ ...door, kind: "door" })),
      { kind: "seal", x: 700, y: 730, description: "Heating pipes from the plant room" },
      { kind: "damper", x: 770, y: 580, description: "Corridor supply damper" },
    ],
  };
}
