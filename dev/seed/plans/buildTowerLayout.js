import * as symbols from "./planSymbols.js";

const FLATS_PER_FLOOR = 4;
const NORTH_FLAT_POSITIONS = [100, 400, 700];

function drawNorthFlat(x, flatNumber) {
  return [
    symbols.drawPartition(x + 125, 110, x + 125, 450),
    symbols.drawPartition(x, 290, x + 125, 290),
    symbols.drawPartition(x + 125, 320, x + 300, 320),
    symbols.drawPartition(x + 205, 320, x + 205, 450),
    symbols.drawDoor(x + 125, 255, 270, 30),
    symbols.drawDoor(x + 125, 405, 270, 28),
    symbols.drawDoor(x + 165, 320, 0, 30),
    symbols.drawDoor(x + 205, 365, 90, 28),
    symbols.drawWindow(x + 62, 110, 0),
    symbols.drawWindow(x + 212, 110, 0, 110),
    symbols.drawBed(x + 20, 128),
    symbols.drawSofa(x + 134, 132),
    symbols.drawTable(x + 225, 150),
    symbols.drawBathroomFittings(x + 12, 296),
    symbols.drawWorktop(x + 268, 326, 116),
    symbols.drawRoomLabel(x + 52, 232, "Bedroom", "13.4 m²"),
    symbols.drawRoomLabel(x + 225, 268, "Living", "22.1 m²"),
    symbols.drawRoomLabel(x + 50, 400, "Bathroom"),
    symbols.drawRoomLabel(x + 237, 415, "Kitchen"),
    symbols.drawText(x + 215, 238, `FLAT ${flatNumber}`, { size: 17, weight: 700 }),
  ];
}

function drawSouthFlat(flatNumber) {
  return [
    symbols.drawPartition(880, 560, 880, 930),
    symbols.drawPartition(880, 720, 1000, 720),
    symbols.drawDoor(880, 680, 90, 28),
    symbols.drawDoor(880, 760, 90, 30),
    symbols.drawWindow(805, 930, 0, 90),
    symbols.drawWindow(1000, 820, 90),
    symbols.drawBathroomFittings(890, 570),
    symbols.drawBed(915, 835),
    symbols.drawWorktop(736, 640, 116),
    symbols.drawSofa(738, 820),
    symbols.drawTable(810, 850),
    symbols.drawRoomLabel(950, 665, "Bathroom"),
    symbols.drawRoomLabel(950, 790, "Bedroom", "15.0 m²"),
    symbols.drawRoomLabel(815, 785, "Living", "32.6 m²"),
    symbols.drawText(815, 740, `FLAT ${flatNumber}`, { size: 17, weight: 700 }),
  ];
}

function drawCore() {
  return [
    symbols.drawStair(308, 690, 134, 156),
    symbols.drawShaft(465, 690, 110, 110),
    symbols.drawShaft(605, 690, 110, 110),
    symbols.drawShaft(112, 860, 56, 56),
    symbols.drawWindow(375, 930, 0),
    symbols.drawWindow(100, 505, 90),
    symbols.drawWindow(1000, 505, 90),
    symbols.drawRoomLabel(375, 655, "Stair 1", "Protected"),
    symbols.drawRoomLabel(590, 625, "Lift lobby"),
    symbols.drawRoomLabel(520, 815, "Lift 1"),
    symbols.drawRoomLabel(660, 815, "Lift 2"),
    symbols.drawRoomLabel(590, 885, "Smoke shaft"),
    symbols.drawRoomLabel(200, 650, "Electrical riser"),
    symbols.drawRoomLabel(215, 850, "Mechanical riser"),
    symbols.drawRoomLabel(720, 508, "Corridor"),
  ];
}

const FIRE_WALLS = [
  [100, 450, 1000, 450],
  [400, 110, 400, 450],
  [700, 110, 700, 450],
  [100, 560, 450, 560],
  [730, 560, 1000, 560],
  [300, 560, 300, 930],
  [450, 560, 450, 930],
  [730, 560, 730, 930],
  [450, 680, 730, 680],
  [450, 830, 730, 830],
  [590, 680, 590, 830],
  [100, 740, 300, 740],
  [470, 450, 470, 560],
  [450, 560, 470, 560],
];

/** A residential floor of four flats around a lift core: `{ grid, fragments, assets }`. */
export function buildTowerLayout(level) {
  const firstFlat = (level - 1) * FLATS_PER_FLOOR + 1;
  const doors = [
    ...NORTH_FLAT_POSITIONS.map((x, index) => ({
      x: x + 165,
      y: 450,
      angle: 0,
      description: `Flat ${firstFlat + index} entrance`,
    })),
    { x: 830, y: 560, angle: 180, description: `Flat ${firstFlat + 3} entrance` },
    { x: 470, y: 505, angle: 90, description: "Cross-corridor door" },
    { x: 375, y: 560, angle: 180, description: "Stair 1 door" },
    { x: 160, y: 560, angle: 180, description: "Electrical riser door" },
  ];
  return {
    grid: { columns: [100, 400, 700, 1000], rows: [110, 450, 560, 930] },
    fragments: [
      ...FIRE_WALLS.map((wall) => symbols.drawFireWall(...wall)),
      symbols.drawExternalWall(100, 110, 900, 820),
      ...NORTH_FLAT_POSITIONS.flatMap((x, index) => drawNorthFlat(x, firstFlat + index)),
      ...drawSouthFlat(firstFlat + 3),
      ...drawCore(),
      ...doors.map((door) => symbols.drawDoor(door.x, door.y, door.angle)),
      symbols.drawDoor(300, 890, 270, 30),
      symbols.drawPipes(150, 740),
      symbols.drawDuct(255, 590, 820, 740),
    ],
    assets: [
      ...doors.map((door) => ({ ...door, kind: "door" })),
      { kind: "seal", x: 150, y: 740, description: "Pipes through the riser wall" },
      { kind: "damper", x: 255, y: 740, description: "Lobby extract damper" },
    ],
  };
}
