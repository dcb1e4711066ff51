import {
  drawDoor,
  drawFactory,
  drawGableWall,
  drawRollerDoor,
  drawShopfront,
  drawWindows,
} from '../kit/facades';
import {traceFrame} from '../kit/frames';
import {drawGround} from '../kit/marks';
import {drawBox, type DrawingMap, drawLine, type Figure} from '../kit/shapes';

// The main use is the large building on the left, and the secondary use is the annex on the right.

function drawMainHome(): Figure {
  return [
    drawGableWall([5, 19, 34, 37], 12, 'plaster'),
    drawWindows([6, 19, 32, 24], 3, 2),
    drawDoor(22),
    drawGround(),
  ];
}

function drawMainShop(): Figure {
  return [
    drawBox([4, 9, 34, 27], 'glass'),
    drawLine(traceFrame([4, 9, 34, 27], 3, 3)),
    drawShopfront(4, 34, 5, 20),
    drawGround(),
  ];
}

function drawMainFactory(): Figure {
  return [drawFactory([4, 23, 35, 33], 3), drawRollerDoor(12, 19, 17), drawGround()];
}

function drawHomeAnnex(): Figure {
  return [drawGableWall([42, 41, 17, 15], 8, 'plaster'), drawDoor(50.5, 6, 10)];
}

function drawShopAnnex(): Figure {
  return [drawBox([41, 34, 19, 4], 'plaster'), drawShopfront(41, 19, 3)];
}

function drawWorkshopAnnex(): Figure {
  return drawFactory([41, 42, 20, 14], 2);
}

export const mixedUseDrawings: DrawingMap = {
  // Homes with a small shop.
  MIX1: () => [drawMainHome(), drawShopAnnex()],
  // A commercial block with a small home.
  MIX2: () => [drawMainShop(), drawHomeAnnex()],
  // A commercial block with a small workshop.
  MIX3: () => [drawMainShop(), drawWorkshopAnnex()],
  // Homes with a small workshop.
  MIX4: () => [drawMainHome(), drawWorkshopAnnex()],
  // A factory with a small shop.
  MIX5: () => [drawMainFactory(), drawShopAnnex()],
  // A factory with a small home.
  MIX6: () => [drawMainFactory(), drawHomeAnnex()],
};
