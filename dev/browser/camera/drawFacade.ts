import {createRandom} from '../../sampleData/random';

export const FACADE_SIZE = {width: 1200, height: 1600};

const WALL_COLORS = ['#D9B382', '#C97B63', '#E8DCC4', '#9DB5B2', '#E3C565', '#B8A9C9'];
const TRIM_COLOR = '#F4F1EA';
const GROUND_Y = 1360;
const STOREY_HEIGHT = 260;
const BAY_WIDTH = 210;

/** Draws a street view of a building whose colour, storeys and bays depend on `seed`. */
export function drawFacade(context: CanvasRenderingContext2D, seed: number): void {
  const random = createRandom(seed);
  const storeyCount = random.getInteger(2, 4);
  const bayCount = random.getInteger(3, 4);
  const doorBayIndex = random.getInteger(0, bayCount - 1);
  const wallWidth = bayCount * BAY_WIDTH;
  const wallX = (FACADE_SIZE.width - wallWidth) / 2;
  const wallY = GROUND_Y - storeyCount * STOREY_HEIGHT;

  function fillRectangle(color: string, x: number, y: number, width: number, height: number): void {
    context.fillStyle = color;
    context.fillRect(x, y, width, height);
  }

  fillRectangle('#BFDDF2', 0, 0, FACADE_SIZE.width, GROUND_Y);
  fillRectangle('#5B5F66', 0, GROUND_Y, FACADE_SIZE.width, FACADE_SIZE.height - GROUND_Y);
  fillRectangle('#B9B6AE', 0, GROUND_Y, FACADE_SIZE.width, 70);
  fillRectangle(random.pickItem(WALL_COLORS), wallX, wallY, wallWidth, GROUND_Y - wallY);

  for (let storeyIndex = 0; storeyIndex < storeyCount; storeyIndex += 1) {
    const y = GROUND_Y - (storeyIndex + 1) * STOREY_HEIGHT;
    fillRectangle(TRIM_COLOR, wallX - 16, y - 10, wallWidth + 32, 20);
    for (let bayIndex = 0; bayIndex < bayCount; bayIndex += 1) {
      const x = wallX + bayIndex * BAY_WIDTH;
      const isDoor = storeyIndex === 0 && bayIndex === doorBayIndex;
      fillRectangle(TRIM_COLOR, x + 45, y + 55, 120, isDoor ? 205 : 145);
      fillRectangle(isDoor ? '#5C4033' : '#3D566E', x + 55, y + 65, 100, isDoor ? 195 : 125);
    }
  }
}
