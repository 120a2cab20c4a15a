export const TOWN = 'Alderford';
export const RIVER = 'River Alder';

export const DISTRICTS = `Kingsmead, Newgate, Fairfield, Mossbank, Hopfield, Holbrook,
  Highmoor, Ashgrove, Longmeadow, Stonebridge, Thornbury, Larkhill, Redmarsh`.split(/,\s+/);

const STEMS = `Mill Market Station Church Bridge Castle Park Union Garden Orchard Foundry Harbour
  College Abbey Chapel Granary Tannery Brewery Weaver Cooper Mason Baker Carter Potter Fletcher
  Chandler Saddler Glover Dyer Thatcher Oak Elm Ash Birch Cedar Maple Willow Linden Chestnut Hazel
  Rowan Holly Laurel Poplar Beech Aspen Juniper Hawthorn Sycamore Walnut Cherry Mulberry Magnolia
  Larch Spruce Heron Falcon Kestrel Swallow Robin Wren Lark Finch Curlew Plover Osprey Raven Swan
  Mallard Kingfisher Meadow Brook Spring Ferry Wharf Canal Lock Quarry Kiln Forge Anvil Beacon
  Lantern Compass Anchor Signal Tower Garrison Armoury Guild Exchange Library Theatre Museum Academy
  Fountain Crown Regent Albion Liberty Prospect Summit Valley Ridge Hillside Lakeside Woodland
  Heather Clover Bramble Fern Ivy Primrose Bluebell Foxglove Lavender Rosemary Thistle Poppy Barley
  Harvest Shepherd Drover Paddock Stable Bridle Badger Otter Fox Hart Amber Copper Silver Slate Flint
  Granite Marble Chalk Sandstone Cobble Windmill Dovecote Vineyard Almond Bay Cypress Elder Hornbeam
  Myrtle Pine Quince Redwood Sorrel Tamarisk Yew Autumn Winter Summer Sunrise Evening`.split(/\s+/);

const ENDINGS = {
  main: ['Street', 'Avenue', 'Road'],
  side: 'Lane Way Row Close Drive Terrace Place Crescent Grove Walk Court Gardens'.split(' '),
  park: ['Park', 'Green', 'Common'],
};

/** The `index`th name of a main road, a side road or a park. No two are alike. */
export function nameAt(kind, index) {
  const endings = ENDINGS[kind];
  const [round, stem] = [Math.floor(index / STEMS.length), index % STEMS.length];
  if (round >= endings.length) throw new RangeError(`There are too few ${kind} names`);
  return `${STEMS[stem]} ${endings[(round + stem) % endings.length]}`;
}
