id: r-0158
title: Salt-Grilled Mackerel
summary: Mackerel salted ahead and broiled until its skin blisters, with grated daikon and lemon.
categories: [seafood]
cuisine: japanese
course: main
meals: [breakfast, lunch, dinner]
wantsSide: true
alsoCalled: [saba shioyaki, Japanese grilled mackerel]
servings: 2
serving: 2 fillets with daikon
minutes: { handsOn: 10, total: 40 }
keeps: { fridgeDays: 1, freezes: false, advice: Flake any that is left over sliced cucumber; reheating makes it taste strong. }
pan: rimmed baking sheet with a rack
ingredients:
  - { food: mackerel, amount: 4, unit: fillet, prep: "skin on, pin bones removed" }
  - { food: sake, amount: 1, unit: tbsp, eaten: 0.5 }
  - { food: salt, amount: 0.75, unit: tsp, eaten: 0.7 }
  - { food: daikon, amount: 100, unit: g, prep: peeled }
  - { food: avocado-oil, amount: 1, unit: tsp }
  - { food: tamari, amount: 1, unit: tsp }
  - { food: lemon, amount: 0.5, unit: each, prep: cut into wedges }
steps:
  - text: Sprinkle the mackerel with the sake, then pat it dry. Salt both sides and leave it on the rack in the fridge for 20 minutes.
    uses: [mackerel, sake, salt]
  - text: Meanwhile, grate the daikon finely and let it drain in a sieve without squeezing.
    uses: [daikon]
    meanwhile: true
  - text: Heat the broiler. Blot away the beads of moisture that the salt has drawn from the fish, and cut a shallow cross in the skin of each fillet.
  - text: Oil the rack and broil skin up, 12 cm (5 in) from the heat, for 6 to 8 minutes, until the skin is bubbled and brown and the flesh reaches 63°C (145°F).
    uses: [avocado-oil]
  - text: Serve with a little mound of daikon, stained with the tamari, and the lemon.
    uses: [tamari, lemon]
picture:
  vessel: plate
  layout: lined
  main: mackerel-fillet x2
  tucked: [grated-daikon, lemon-wedge x2]
  glaze: cream
  table: walnut
