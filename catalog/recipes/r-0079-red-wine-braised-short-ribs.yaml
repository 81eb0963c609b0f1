id: r-0079
title: Red Wine Braised Short Ribs
summary: Boneless short ribs cooked until spoon-soft, in a dark sauce reduced from their braising wine.
categories: [beef-lamb]
cuisine: french
course: main
meals: [dinner]
wantsSide: true
alsoCalled: [braised beef, beef in red wine]
servings: 6
serving: a sixth of the ribs with sauce
minutes: { handsOn: 30, total: 225 }
keeps: { fridgeDays: 4, freezes: true, advice: "Ideal for making ahead. Reheat covered in a moderate oven, basting once or twice." }
pan: 5 litre (5 quart) Dutch oven
ingredients:
  - { food: beef-short-rib-boneless, amount: 1400, unit: g }
  - { food: salt, amount: 1.75, unit: tsp }
  - { food: black-pepper, amount: 1, unit: tsp }
  - { food: olive-oil, amount: 1, unit: tbsp }
  - { food: onion, amount: 100, unit: g, prep: chopped }
  - { food: carrot, amount: 60, unit: g, prep: chopped }
  - { food: celery, amount: 80, unit: g, prep: chopped }
  - { food: garlic, amount: 4, unit: clove, prep: crushed }
  - { food: tomato-paste, amount: 1, unit: tbsp }
  - { food: wine-red, amount: 375, unit: ml }
  - { food: broth-beef, amount: 400, unit: ml }
  - { food: thyme-fresh, amount: 5, unit: sprig }
  - { food: bay-leaf, amount: 2, unit: each }
  - { food: parsley-fresh, amount: 1, unit: tbsp, prep: chopped }
steps:
  - text: Heat the oven to 160°C (325°F). Season the ribs with the salt and pepper and brown them on all sides in the oil over medium-high heat, allowing 8 minutes a batch. Set aside.
    uses: [beef-short-rib-boneless, salt, black-pepper, olive-oil]
  - text: Cook the onion, carrot and celery in the pot over medium heat for 6 minutes. Add the garlic and tomato paste and stir until it turns rusty.
    uses: [onion, carrot, celery, garlic, tomato-paste]
  - text: Add the wine and boil for 7 minutes, until halved. Put back the ribs with the broth, thyme and bay leaves.
    uses: [wine-red, broth-beef, thyme-fresh, bay-leaf]
  - text: Braise with the lid on for 2 hours 30 minutes, until they barely hold together when lifted.
  - text: Take out the meat and herbs. Blend the vegetables into the liquid and boil for 10 minutes, until it is as thick as gravy.
  - text: Roll the ribs in the sauce to glaze them and finish with the parsley.
    uses: [parsley-fresh]
picture:
  vessel: plate
  layout: dotted
  main: short-rib x4
  sauce: red-wine-sauce
  garnish: [parsley x80]
  tucked: [thyme x2]
  tilt: 44
  zoom: 0.95
  glaze: white
  table: walnut
