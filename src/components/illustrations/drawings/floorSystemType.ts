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
import {repeatPath, traceRect} from '../kit/paths';
import {drawBox, drawDetail, type DrawingMap, drawShape, type Figure} from '../kit/shapes';
import {drawBlock} from '../kit/solids';
import {drawVaultRing} from '../kit/walls';

/** A deck between two storeys, with the door of the upper room behind it. */
function drawFloorCutaway(deck: Figure): Figure {
  return [
    drawBox([11, 3, 50, 57], 'plasterLight', 'plasterDark'),
    drawBox([42, 6, 9, 15], 'slateLight'),
    drawDetail(traceRect([19, 7, 12, 8]), 'glass'),
    deck,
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
