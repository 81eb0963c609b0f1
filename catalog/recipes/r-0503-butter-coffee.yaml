id: r-0503
title: Butter Coffee
summary: Hot coffee blended with butter and coconut oil until it has a head like a latte.
categories: [drinks]
cuisine: american
course: drink
meals: [breakfast]
alsoCalled: [bulletproof coffee, keto coffee, fat coffee]
standsInFor: [latte]
servings: 1
serving: 1 mug, about 300 ml (1¼ cups)
minutes: { handsOn: 5, total: 5 }
keeps: { fridgeDays: 0, freezes: false, advice: "The fat floats back to the top as it cools, so drink it hot." }
ingredients:
  - { food: coffee, amount: 270, unit: ml, prep: freshly made }
  - { food: butter-unsalted, amount: 1, unit: tbsp }
  - { food: coconut-oil, amount: 2, unit: tsp }
  - { food: cinnamon, amount: 1, unit: pinch }
steps:
  - text: Put the coffee, butter and coconut oil in a vented blender, or in a tall jug if you have a stick blender. Never blend hot liquid in a sealed cup.
    uses: [coffee, butter-unsalted, coconut-oil]
  - text: Blend for 20 to 30 seconds, until pale and foamy. Stirring alone leaves an oil slick.
  - text: Pour into a warmed mug and dust with the cinnamon.
    uses: [cinnamon]
picture:
  vessel: mug
  layout: servings
  sauce: butter-coffee
  table: walnut
  cloth: flax
  glaze: white
  tilt: 49
