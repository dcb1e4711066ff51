import {drawDoor, drawHippedRoof} from '../kit/facades';
import {drawGround, markOther, markUnknown} from '../kit/marks';
import {repeatPath, traceScatter} from '../kit/paths';
import {
  drawBox,
  drawDashes,
  drawDetail,
  drawHatch,
  type DrawingMap,
  drawLine,
  drawMember,
  drawShape,
  type Figure,
} from '../kit/shapes';
import {drawAggregate} from '../kit/walls';

/** `roof` on the walls of a one-storey house, whose top is y = 37. */
function drawRoofedHouse(roof: Figure): Figure {
  return [
    drawBox([10, 37, 44, 19], 'plasterLight'),
    drawDoor(32, 8, 12, 'concreteLight'),
    roof,
    drawGround(),
  ];
}

function drawMasonryRoof(): Figure {
  return drawRoofedHouse([
    drawShape('M9 37a23 25 0 0 1 46 0z', 'brick'),
    drawHatch(
      `M10 31h44M12.5 25h39M16.5 19h31${repeatPath('M17 31v6', 4, 10)}${repeatPath('M22 25v6', 3, 10)}M27 19v6m10 0v-6M32 12.5v6.5`,
      'brickDark',
    ),
  ]);
}

function drawEarthenRoof(): Figure {
  return drawRoofedHouse([
    drawShape('M8 37v-6q0-3 3-3h4c2-18 32-18 34 0h4q3 0 3 3v6z', 'earth'),
    drawLine(
      traceScatter([22, 19, 20, 9], 9) + traceScatter([11, 30, 42, 5], 14),
      'earthDark',
      1.3,
    ),
  ]);
}

function drawConcreteRoof(): Figure {
  return drawRoofedHouse([drawBox([5, 25, 54, 12], 'concrete'), drawAggregate([5, 25, 54, 12], 9)]);
}

function drawMetalRoof(): Figure {
  return drawRoofedHouse(
    drawMember(
      'M7 36v-10l25-9l25 9v10zM7 26l8.3 10l8.3-16l8.4 16l8.4-16l8.3 16l8.3-10',
      'steel',
      2.5,
    ),
  );
}

function drawWoodenRoof(): Figure {
  return drawRoofedHouse(
    drawMember('M7 35.5l25-22l25 22zM32 15v19M31 34l-10-9M33 34l10-9', 'wood', 3.6),
  );
}

function drawFabricRoof(): Figure {
  return drawRoofedHouse([
    drawLine('M32 5v6'),
    drawShape(`M32 10q7 18 28 25${'q-5.6 9-11.2 0'.repeat(5)}q21-7 28-25z`, 'white'),
    drawDetail(
      'M32 10q-4 17-16.8 25q5.6 9 11.2 0q4-10 5.6-25q4 17 16.8 25q-5.6 9-11.2 0q-4-10-5.6-25z',
      'accentMedium',
    ),
  ]);
}

export const roofMaterialDrawings: DrawingMap = {
  // A roof lifted off its walls.
  roof: () =>
    drawRoofedHouse([
      drawDashes('M10 28v9M54 28v9', 'muted'),
      drawHippedRoof([4, 9, 56, 19], 'accentMedium'),
    ]),
  // One roof made of samples of wood, concrete and steel.
  roof_system_material: () =>
    drawRoofedHouse([
      drawShape('M4 37l19-17v17z', 'wood'),
      drawShape('M23 37v-17l9-8l9 8v17z', 'concrete'),
      drawAggregate([23, 19, 18, 18], 4),
      drawShape('M41 37v-17l19 17z', 'steelDark'),
    ]),
  // A roof structure that cannot be seen.
  R99: () => markUnknown(drawRoofedHouse(drawDashes('M6 37l26-21l26 21', 'muted', 1.6))),
  // A brick dome.
  RM: drawMasonryRoof,
  // A mud dome.
  RE: drawEarthenRoof,
  // A concrete slab.
  RC: drawConcreteRoof,
  // A steel lattice truss.
  RME: drawMetalRoof,
  // A timber king-post truss.
  RWO: drawWoodenRoof,
  // A striped canvas canopy.
  RFA: drawFabricRoof,
  // A glass roof.
  RO: () =>
    markOther(
      drawRoofedHouse([
        drawShape('M7 37l25-22l25 22z', 'glass'),
        drawHatch('M23 37l9-22l9 22M19.5 26h25'),
      ]),
    ),

  // The unknown or other system type of each material is that material's motif with a badge.
  RM99: () => markUnknown(drawMasonryRoof()),
  RE99: () => markUnknown(drawEarthenRoof()),
  RC99: () => markUnknown(drawConcreteRoof()),
  RME99: () => markUnknown(drawMetalRoof()),
  RWO99: () => markUnknown(drawWoodenRoof()),
  RFAO: () => markOther(drawFabricRoof()),
};
