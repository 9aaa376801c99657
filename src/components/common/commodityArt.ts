import type { ArtName } from './Art';

const DEFAULT_COMMODITY_ART = 'sack';

/** Each illustration that a commodity can have, with the names that suggest it. */
const namePatterns = {
  wheat: /wheat|gehu|gahu|barley|गेहू|गहू|जौ$/,
  rice: /rice|paddy|dhan$|chawal|धान$|चावल|भात|तांदूळ/,
  maize: /maize|corn|makka|मक्का|मका/,
  millet: /millet|jowar|bajr|ragi|sorghum|ज्वार|बाजर|रागी|नाचणी/,
  soybean: /soy|\bpeas?\b|सोया|मटर|वाटाणा/,
  pulses: /gram|chana|\btur\b|toor|moong|urad|lentil|chickpea|dal\b|चना|हरभरा|तूर|अरहर|मूंग$|^मूग|उड़द|उडीद|मसूर/,
  groundnut: /groundnut|peanut|मूंगफली|मूँगफली|भुईमूग|शेंगदाण/,
  oilseed: /sunflower|mustard|sesame|सूरजमुखी|सूर्यफूल|सरसों|मोहरी|तिल|तीळ/,
  cotton: /cotton|kapas|कपास|कापूस/,
  sugarcane: /cane|गन्ना|ऊस/,
  onion: /onion|kanda|pyaz|प्याज|कांदा/,
  potato: /potato|aloo|आलू|बटाटा/,
  tomato: /tomato|टमाटर|टोमॅटो/,
  chilli: /chil+i|mirch|मिर्च|मिरची/,
  garlic: /garlic|लहसुन|लसूण/,
  turmeric: /turmeric|haldi|ginger|हल्दी|हळद|अदरक|आले/,
  vegetables: /vegetable|cabbage|spinach|सब्ज|भाजी/,
  banana: /banana|केला|केळ/,
  mango: /mango|^आम$|आंबा/,
  grapes: /grape|अंगूर|द्राक्ष/,
  orange: /orange|संतरा|संत्र|मोसंबी/,
  coconut: /coconut|नारियल|नारळ/,
  sack: /^$/,
} satisfies Partial<Record<ArtName, RegExp>>;

export type CommodityArtName = keyof typeof namePatterns;
export const commodityArtNames = Object.keys(namePatterns) as CommodityArtName[];

/** Resolves a commodity's stored `icon`, which a newer app may have set to an unknown name. */
export function getCommodityArt(icon: string | null | undefined): CommodityArtName {
  return commodityArtNames.find((name) => name === icon) ?? DEFAULT_COMMODITY_ART;
}

export function suggestCommodityArt(commodityName: string): CommodityArtName {
  const text = commodityName.trim().toLowerCase();
  return commodityArtNames.find((name) => namePatterns[name].test(text)) ?? DEFAULT_COMMODITY_ART;
}
