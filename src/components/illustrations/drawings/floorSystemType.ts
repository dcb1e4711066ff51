import {
  DECK_DEPTH,
  drawBeamAndSlab,
  drawBoardsOnJoists,
  drawCompositeDeck,
  drawFillOnJoists,
  drawFlatSlab,
  drawJackArches,
  drawPlateOnSteel,
  drawRibbedBlockSlab,
  drawSandwichPanels,
  drawSheetsOnJoists,
  drawSlabsOnSteel,
  drawToppedPlanks,
  drawUntoppedPlanks,
} from '../kit/decks';
import {repeatGrid, repeatPath, traceEllipse, traceRect} from '../kit/paths';
import {
  drawBox,
  drawDetail,
  drawFill,
  type DrawingMap,
  drawLine,
  drawShape,
  type Figure,
} from '../kit/shapes';
import {drawBlock} from '../kit/solids';
import {drawVaultRing} from '../kit/walls';

/** A deck between two storeys, with a person standing on it in front of the upper wall. */
function drawFloorCutaway(deck: Figure): Figure {
  return [
    drawBox([11, 3, 50, 18], 'plaster', 'plasterDark'),
    drawDetail(
      repeatPath(repeatGrid(traceRect([33, 6.5, 4, 4.5]), [2, 4], [2, 4.5]), 2, 14),
      'glass',
    ),
    deck,
    drawFill(traceEllipse(21, 7, 2.7), 'slateDark'),
    drawLine('M17 18l2-6h4l2 6M19.2 26l1-13h1.6l1 13', 'slateDark', 2.1),
  ];
}

export const floorSystemTypeDrawings: DrawingMap = {
  // Sections through three spanning systems: joists, ribs and arches.
  floor_system_type: () => [
    drawShape(`${traceRect([5, 7, 54, 3])}${repeatPath(traceRect([9, 10, 4, 7]), 4, 14)}`, 'wood'),
    drawShape(`M59 24H5v4${'h6v7h6v-7h6'.repeat(3)}z`, 'concrete'),
    drawShape(`M59 42H5v15${'h3q10.5-18 21 0h3'.repeat(2)}z`, 'brick'),
  ],
  // A deep barrel vault under a level fill.
  FM1: () =>
    drawFloorCutaway([
      drawBlock([3, 32, 50, 28], DECK_DEPTH, 'stone'),
      drawVaultRing(28, 60, 24, 'brick'),
    ]),
  // Jack arches on steel beams.
  FM2: () => drawFloorCutaway(drawJackArches()),
  // Hollow clay blocks between concrete ribs.
  FM3: () => drawFloorCutaway(drawRibbedBlockSlab()),
  // A slab directly on columns.
  FC1: () => drawFloorCutaway(drawFlatSlab()),
  // A slab cast with its beams.
  FC2: () => drawFloorCutaway(drawBeamAndSlab()),
  // Hollow-core planks with a topping.
  FC3: () => drawFloorCutaway(drawToppedPlanks()),
  // Hollow-core planks with bare joints.
  FC4: () => drawFloorCutaway(drawUntoppedPlanks()),
  // Chequer plate on steel joists.
  FME1: () => drawFloorCutaway(drawPlateOnSteel()),
  // Precast slabs on steel beams.
  FME2: () => drawFloorCutaway(drawSlabsOnSteel()),
  // Concrete on a profiled steel deck.
  FME3: () => drawFloorCutaway(drawCompositeDeck()),
  // Boards on joists.
  FW1: () => drawFloorCutaway(drawBoardsOnJoists()),
  // A heavy fill on timber beams.
  FW2: () => drawFloorCutaway(drawFillOnJoists()),
  // Nailed sheets on joists.
  FW3: () => drawFloorCutaway(drawSheetsOnJoists()),
  // Light prefabricated panels.
  FW4: () => drawFloorCutaway(drawSandwichPanels()),
};
