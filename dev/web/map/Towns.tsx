import {Delaunay} from 'd3-delaunay';
import type {ZoomTransform} from 'd3-zoom';
import towns from '../../../server/src/catalog/towns.json';
import {WELL_KNOWN_CITIES} from '../../../server/src/catalog/well-known-cities';
import {pixelOf, type Size} from './projection';

type Props = {view: ZoomTransform; size: Size};
type Row = [id: string, name: string, state: string, lat: number, lng: number];
type Town = {id: string; name: string; state: string; x: number; y: number};

const MOST_BORDERS = 1500;
const SHADES = 4;

const rankOf = ({name, state}: Town) => {
  const rank = WELL_KNOWN_CITIES.indexOf(`${name}/${state}`);
  return rank < 0 ? WELL_KNOWN_CITIES.length : rank;
};

// Towns just off screen still shape the borders on it.
const townsAround = ({view, size}: Props): Town[] => {
  const margin = Math.max(40, view.k / 2);
  const isNear = (at: number, extent: number) =>
    at > -margin && at < extent + margin;
  return (towns as Row[])
    .map(([id, name, state, lat, lng]) => {
      const [x, y] = pixelOf(view, {lat, lng});
      return {id, name, state, x, y};
    })
    .filter(({x, y}) => isNear(x, size.width) && isNear(y, size.height))
    .sort((a, b) => rankOf(a) - rankOf(b));
};

const halfWidthOf = ({name}: Town) => 3.5 * name.length + 8;

const namesCollide = (a: Town, b: Town) =>
  Math.abs(a.y - b.y) < 36 &&
  Math.abs(a.x - b.x) < halfWidthOf(a) + halfWidthOf(b);

/** Each town takes the land nearest to it, which passes for its borders. */
const Towns = ({view, size}: Props) => {
  const around = townsAround({view, size});
  const bordered = around.slice(0, MOST_BORDERS);
  const land = Delaunay.from(bordered.map(({x, y}) => [x, y])).voronoi([
    -4,
    -4,
    size.width + 4,
    size.height + 4,
  ]);

  const named: Town[] = [];
  for (const town of around) {
    const fits =
      Math.min(town.x, size.width - town.x) > halfWidthOf(town) &&
      town.y > 0 &&
      town.y < size.height;
    if (fits && !named.some(other => namesCollide(town, other))) {
      named.push(town);
    }
  }

  return (
    <>
      {bordered.map(({id}, index) => (
        <path
          key={id}
          className="map-land"
          d={land.renderCell(index)}
          fill={`var(--land-${Number(id) % SHADES})`}
        />
      ))}
      {named.map(({id, name, x, y}) => (
        <g key={id} className="map-town" transform={`translate(${x} ${y})`}>
          <circle r={3} />
          <text y={17}>{name}</text>
        </g>
      ))}
    </>
  );
};

export default Towns;
