import {drawGableWall} from '../kit/facades';
import {drawSoil} from '../kit/ground';
import {drawCross, drawGround, markOther, markUnknown} from '../kit/marks';
import {repeatPath, traceRect} from '../kit/paths';
import {
  drawBox,
  drawDashes,
  drawFill,
  type DrawingMap,
  drawLine,
  drawShape,
  type Figure,
} from '../kit/shapes';
import {drawAggregate, drawMasonry, drawSpeckles} from '../kit/walls';

/** A section through a two-storey house. `floor` spans x = 9 to 55 at about y = 32. */
function drawHouseSection(floor: Figure): Figure {
  return [
    drawFill('M8 60v-46l24-10l24 10v46z', 'white'),
    floor,
    drawLine('M8 60v-46M56 60v-46M4 15.7l28-11.7l28 11.7', 'ink', 2.2),
    drawGround(60.5),
  ];
}

function drawMasonryFloor(): Figure {
  return drawHouseSection([
    drawMasonry([9, 30, 46, 16], 'brick', 4),
    drawFill('M9 47q23-20 46 0z', 'white'),
    drawLine('M9 47q23-20 46 0'),
  ]);
}

function drawEarthenFloor(): Figure {
  return drawHouseSection([
    drawShape(`M55 60V30H9v30${'h2c1-27 18-27 19 0h2'.repeat(2)}z`, 'earth'),
    drawSpeckles([11, 32, 42, 6], 20, 'earthDark'),
  ]);
}

function drawConcreteFloor(): Figure {
  return drawHouseSection([
    drawBox([9, 31, 46, 11], 'concrete'),
    drawAggregate([9, 31, 46, 11], 7),
  ]);
}

function drawMetalFloor(): Figure {
  return drawHouseSection([
    drawBox([9, 30, 46, 3], 'steelLight'),
    drawShape(repeatPath('M13 33h10v2.5h-3.7v7h3.7v2.5h-10v-2.5h3.7v-7h-3.7z', 3, 14), 'steel'),
  ]);
}

function drawWoodenFloor(): Figure {
  return drawHouseSection(
    drawShape(traceRect([9, 30, 46, 4]) + repeatPath(traceRect([13, 34, 5, 9]), 4, 11), 'wood'),
  );
}

export const floorMaterialDrawings: DrawingMap = {
  // The suspended floors of a building, highlighted.
  floor: () =>
    drawHouseSection(drawShape(repeatPath(traceRect([9, 26, 46, 4.5]), 2, 0, 16), 'accentMedium')),
  // One floor made of samples of wood, concrete and brick.
  floor_system_material: () =>
    drawHouseSection([
      drawBox([9, 30, 15, 12], 'wood'),
      drawBox([24, 30, 15, 12], 'concrete'),
      drawMasonry([39, 30, 16, 12], 'brick', 4),
    ]),
  // A floor that cannot be seen.
  F99: () => markUnknown(drawHouseSection(drawDashes('M9 32h46M9 40h46', 'muted', 1.5))),
  // A single storey with only the ground as its floor.
  FN: () => [
    drawSoil(54),
    drawGableWall([8, 31, 48, 23], 12, 'white'),
    drawDashes('M9 34h16m14 0h16', 'muted', 1.5),
    drawCross(32, 34),
  ],
  // A brick arch.
  FM: drawMasonryFloor,
  // Mud vaults with no beams.
  FE: drawEarthenFloor,
  // A concrete slab.
  FC: drawConcreteFloor,
  // Steel joists.
  FME: drawMetalFloor,
  // Timber joists.
  FW: drawWoodenFloor,
  // A floor of glass blocks.
  FO: () =>
    markOther(drawHouseSection(drawShape(repeatPath(traceRect([9, 32, 9.2, 7]), 5, 9.2), 'glass'))),

  // The unknown system type of each material is that material's motif with a badge.
  FM99: () => markUnknown(drawMasonryFloor()),
  FE99: () => markUnknown(drawEarthenFloor()),
  FC99: () => markUnknown(drawConcreteFloor()),
  FME99: () => markUnknown(drawMetalFloor()),
  FW99: () => markUnknown(drawWoodenFloor()),
};
