import {drawBook, drawPeople, drawWheat} from '../kit/emblems';
import {
  drawDoor,
  drawFacade,
  drawFactory,
  drawFlag,
  drawGableWall,
  drawRollerDoor,
  drawShopfront,
  drawWindows,
} from '../kit/facades';
import {traceFrame} from '../kit/frames';
import {drawGround, drawMagnifier, markOther, markUnknown} from '../kit/marks';
import {repeatPath, traceRect} from '../kit/paths';
import {drawBox, type DrawingMap, drawLine, drawShape, type Figure} from '../kit/shapes';

function drawPlainBuilding(): Figure {
  return [
    drawBox([11, 14, 38, 42], 'concreteLight'),
    drawWindows([13, 16, 34, 26], 3, 2, 'white'),
    drawDoor(30),
    drawGround(),
  ];
}

function drawHomes(): Figure {
  return [
    drawFacade([32, 9, 26, 47], 'brickLight', 3, 4),
    drawGableWall([6, 34, 32, 22], 15, 'plaster'),
    drawWindows([21, 37, 16, 14], 1, 1),
    drawDoor(15, 8, 15, 'accent'),
    drawGround(),
  ];
}

function drawCommercialBlock(): Figure {
  return [
    drawBox([10, 8, 44, 30], 'glass'),
    drawLine(traceFrame([10, 8, 44, 30], 4, 3)),
    drawShopfront(10, 44, 7),
    drawGround(),
  ];
}

function drawHomeOverShop(): Figure {
  return [
    drawGableWall([13, 21, 38, 17], 14, 'plaster'),
    drawWindows([15, 21, 34, 15], 3, 1),
    drawShopfront(13, 38, 5),
    drawGround(),
  ];
}

function drawIndustrialBuilding(): Figure {
  return [drawFactory([6, 30, 52, 26], 4), drawRollerDoor(24, 16, 13), drawGround()];
}

function drawBarn(): Figure {
  return [
    drawShape('M5 56v-25l6-13l13-7l13 7l6 13v25z', 'accentMedium'),
    drawLine('M14 37h20v18h-20zl20 18m0-18l-20 18M21 22h6v7h-6z', 'white', 1.6),
    drawWheat(53, 44),
    drawGround(),
  ];
}

function drawAssemblyHall(): Figure {
  return [
    drawShape('M5 56v-29q27-30 54 0v29z', 'plaster'),
    drawPeople(22, 32, 3, 'slate'),
    drawPeople(17, 48.5, 4),
    drawGround(),
  ];
}

function drawCapitol(): Figure {
  return [
    drawFlag(30, 4, 12),
    drawShape('M18 28a12 12 0 0 1 24 0z', 'steel'),
    drawBox([8, 33, 44, 19], 'slate'),
    drawShape(
      `${repeatPath(traceRect([8, 33, 4, 19]), 6, 8)}M5 28h50v5h-50zM4 52h52v4h-52z`,
      'stoneLight',
    ),
    drawGround(),
  ];
}

function drawEducationBuilding(): Figure {
  return [
    drawGableWall([8, 22, 48, 34], 13, 'brickLight'),
    drawBook(32, 29),
    drawWindows([9, 41, 46, 13], 5, 1),
    drawDoor(32, 8, 13),
    drawGround(),
  ];
}

export const occupancyTypeDrawings: DrawingMap = {
  // One unit of a building under a magnifier.
  building_occupancy_class_detail: () => [
    drawFacade([6, 7, 34, 49], 'plaster', 3, 4),
    drawGround(),
    drawMagnifier(39, 32, drawPeople(34, 32, 2)),
  ],
  // A home, a shop and a factory side by side.
  building_occupancy_class_general: () => [
    drawFactory([42, 32, 19, 24], 2),
    drawFacade([22, 14, 18, 24], 'concreteLight', 2, 2),
    drawShopfront(22, 18, 3),
    drawGableWall([4, 37, 15, 19], 9, 'plaster'),
    drawDoor(11.5, 6),
    drawGround(),
  ],
  // People inside a building.
  occupancy: () => [
    drawGableWall([11, 19, 42, 37], 13, 'plaster'),
    drawPeople(27, 28.5, 2),
    drawPeople(22, 48.5, 3),
    drawLine('M11 36h42'),
    drawGround(),
  ],
  // A building that shows no sign of its use.
  OC99: () => markUnknown(drawPlainBuilding()),
  // A house and a block of flats.
  RES: drawHomes,
  // Offices over a shop.
  COM: drawCommercialBlock,
  // A home over a shop.
  MIX: drawHomeOverShop,
  // A factory.
  IND: drawIndustrialBuilding,
  // A barn and an ear of wheat.
  AGR: drawBarn,
  // A crowd under one wide roof.
  ASS: drawAssemblyHall,
  // A domed building with a flag.
  GOV: drawCapitol,
  // A building with an open book.
  EDU: drawEducationBuilding,
  // A building whose use fits no class.
  OCO: () => markOther(drawPlainBuilding()),

  // The unknown detail of each class is that class's motif with a badge.
  RES99: () => markUnknown(drawHomes()),
  COM99: () => markUnknown(drawCommercialBlock()),
  MIX99: () => markUnknown(drawHomeOverShop()),
  IND99: () => markUnknown(drawIndustrialBuilding()),
  AGR99: () => markUnknown(drawBarn()),
  ASS99: () => markUnknown(drawAssemblyHall()),
  GOV99: () => markUnknown(drawCapitol()),
  EDU99: () => markUnknown(drawEducationBuilding()),
};
