// The trade's thesaurus, British and American. A semicolon or a line ends an entry, whose terms all mean the same.
// "a > b" goes one way: a search for a also finds b. Entries do not chain, so a term may be in several.

const CONTROLS = `
thermostat, stat, tstat, thermo stat, temperature control, temp control, cold control
high limit, hi limit, overheat, over temperature, overtemp, limiter, limiting
safety thermostat, safety stat, high limit thermostat, hi limit thermostat, limit thermostat, limit stat, overheat thermostat, overheat stat, limiting thermostat, thermal cutout, thermal cut off, temperature limiter
high limit, hi limit, overheat > safety thermostat, thermal cutout, thermal cut off
thermal fuse, thermal link, thermal cut off, tco; cutout, cut off; klixon > overload, bimetal, defrost thermostat
bimetal, bi metal, bimetallic; defrost terminator, termination thermostat, defrost thermostat
energy regulator, simmerstat, infinite switch, infinite control
pcb, pcba, pwb, board, circuit board, printed circuit board; card > board, pcb
control board, control pcb, main board, main pcb, motherboard, electronic control, control module, controller
control board, main board, motherboard > pcb, pcba
user interface, ui, hmi; keypad, touchpad, membrane switch, keyboard; display, readout; lcd, screen > display
control panel, fascia, facia, console; escutcheon, bezel; overlay, decal, label, sticker
timer, time clock, time switch, programmer; clock > timer; knob, dial; button, push button
probe, sensor; thermistor, temperature sensor, temperature probe, temp sensor, temp probe, ntc
rtd > pt100, pt1000; thermocouple, tc, tcouple; thermopile, powerpile, pilot generator
core probe, meat probe, food probe; thermometer, temperature gauge; gauge, gage; manometer, pressure gauge
pressure switch, pressostat, pressurestat, pressure stat, pressuretrol; transducer, pressure sensor
float switch, level switch, overfill switch, flood switch; turbidity sensor, soil sensor
microswitch, micro switch, mswitch, snap switch; reed switch, magnetic switch, proximity switch
interlock, door switch, safety switch; on off switch, mains switch, power switch
isolator, disconnect switch; rotary switch, selector switch; potentiometer, rheostat; pot > potentiometer
flow meter, flow sensor, flowmeter
`;

const ELECTRICS = `
cap, condensator > capacitor; contactor, contacter; contactor > power relay; ssr, solid state relay
start relay, starter, start device, starting relay, ptc relay; overload, olp, motor protector
1p, 1 pole, single pole; 2p, 2 pole, two pole, double pole; 3p, 3 pole, three pole, triple pole; 4p, 4 pole, four pole
transformer, xfmr, trafo; tranny > transformer; psu, power supply; ballast, choke; led driver, led transformer
inverter, vfd, vsd, variable speed drive; mcb, circuit breaker; rcd, gfci, gfi
emi filter, rfi filter, mains filter, interference filter, noise filter, suppressor
harness, loom, harns, wiring harness, wire harness, wiring loom; wire, wiring; cable, lead, cord; flex > cord, cable
power cord, mains lead, mains cable, power lead, power cable, mains flex, service cord, cordset
earth, ground, earthing, grounding; socket, receptacle; terminal block, connector block, terminal strip
lamp, bulb, light bulb; lamp > light; light > lamp; globe > bulb; lamp holder, light socket, bulb holder
indicator light, indicator lamp, pilot lamp, signal lamp, neon; buzzer, beeper, sounder; mag > magnetron
element, heater, heating element, elem, htr; resistance > element; immersion heater, tank element, boiler element
heater wire, trace heater, heat tape, heater cable; carbon brush, motor brush; motor, mtr
gearbox, gear case, reducer, transmission; gear motor, geared motor
`;

const GAS = `
ffd, fsd, flame failure device, flame supervision device, flame failure valve, pilot safety valve
igniter, ignitor, spark electrode, ignition electrode, sparker; hsi, hot surface igniter, glow bar
spark generator, spark module, ignition module, ignition box, spark box; piezo > igniter, ignitor
flame sensor, flame rod, flame probe, flame sensing electrode, ionisation probe, ionization probe
jet, injector, orifice, nozzle; gas valve, gas tap, gas cock, gas control; governor, regulator
lpg, lp, propane; natural gas, nat gas, ng; pan support, trivet, burner grate; flue, chimney
`;

const WATER = `
tap, faucet, spigot; pre rinse, pre wash; spray gun, spray head, spray valve; spout, swing nozzle
inlet valve, fill valve, water valve, water solenoid, inlet solenoid; solenoid, sol; solenoid valve, magnetic valve
non return valve, nrv, check valve, one way valve; prv > pressure relief valve, pressure reducing valve
relief valve, safety valve, blow off valve; stopcock, shut off valve, isolating valve, isolation valve
vacuum breaker, anti siphon valve, anti vacuum valve; air gap, air break; ballcock, float valve
drain valve, dump valve; drain, waste; drain pump, dump pump, emptying pump, discharge pump
wash pump, circulation pump, recirculation pump, circulating pump; circ, recirc > circulation, recirculation
rinse pump, booster pump; dosing pump, peristaltic pump, chemical pump, detergent pump; doser > dispenser, dosing pump
squeeze tube, peristaltic tube, pinch tube; hose, tube, pipe, tubing; outlet hose > drain hose
inlet hose, fill hose, supply hose; inlet, intake; hose clip, hose clamp, jubilee clip, worm clip
hose tail, hose barb; elbow, bend; union, coupling, coupler, connector; adaptor, adapter; olive, ferrule
wash arm, spray arm, spray bar, sprayer; standpipe, overflow pipe, overflow tube
strainer, filter, sieve; screen > strainer; tank, reservoir; detergent, soap; rinse aid, rinse agent
descaler, delimer, scale remover; drip tray, drip pan, drain pan, drain tray, condensate tray, condensate pan
diverter, divertor; impeller, impellor; u bend, p trap, drain trap
`;

const COOLING = `
refrigerator, fridge, refrig, frig; chiller, cooler > refrigerator, fridge; fridge, refrigerator > fresh food, ref
freezer, frz, fz, fzr; evaporator, evap; condenser, condensor, cond; compressor, comp, compr
drier, dryer; txv, tev, expansion valve; capillary, cap tube; schrader, access valve, service port
sight glass, moisture indicator; defrost, def, de ice; fan, blower; fan blade, propeller, fan propeller
fan wheel, blower wheel, fan impeller, blower impeller, squirrel cage; fan guard, finger guard, fan grille
damper, baffle, air flap; diffuser, diffusor; ice maker, ice machine, icemaker
ice bin, ice bucket, ice container; auger, worm; crisper, salad drawer, veg drawer, vegetable drawer, salad bin
dairy, butter; door bin, door shelf, door rack, bottle shelf, bottle rack, door pocket; mullion, flipper
134a > r134a; 404a > r404a; 407c > r407c; 410a > r410a; 448a > r448a; 449a > r449a; 452a > r452a; 600a > r600a
cold room, walk in; strip curtain, door curtain
`;

const BODYWORK = `
gasket, seal, gskt; packing > gasket, seal; door rubber > door gasket, door seal; o ring, sealing ring
mechanical seal, shaft seal; latch, catch, lock; strike, striker, keeper; handle, hdl; pull, grip > handle
castor, caster; roller > wheel; wheel > roller, castor, caster; foot, leg
levelling, leveling, leveler, leveller; levelling, leveling > adjustable
kick plate, toe kick, plinth, kick panel, toe panel, kick strip; grille, grill, louvre, louver
shelf, rack, grid; basket, rack, dishrack; cutlery, silverware, flatware; tine, prong
runner, slide, rail, glide, track; lid, cover; tray, pan; gn, gastro, gastronorm, hotel pan; bin, container, bucket
worktop, countertop, table top; badge, nameplate, emblem, logo; trim, moulding, molding
door glass, door window; gas strut, gas spring; closer, closure; stop, stopper; bumper, buffer
insulation, lagging, insulator; splash guard, splash shield, splashback, backsplash; canopy, hood
bracket, brkt, bkt; mount, mounting, mtg; holder, retainer; housing, casing, hsg; bung > plug, stopper
bush, bushing; bearing, brg; shaft, spindle, axle; circlip, snap ring, retaining ring; split pin, cotter pin
grub screw, set screw; bolt > screw; fixing, fastener; spacer, standoff; cog, gear, sprocket; pulley, sheave
drive belt, v belt, vee belt; blade, knife, cutter; chute, shute; flap, flapper
`;

const OTHER_EQUIPMENT = `
dishwasher, warewasher, dish machine, dw; combi, combination oven; hob, cooktop, boiling top; cooker, range, stove
salamander, broiler; grill > broiler; griddle, flat top, plancha; chargrill, charbroiler; fryer, frier
bain marie, steam table; bratt pan, braising pan, tilting skillet; waste disposal, disposer, garbage disposal
portafilter, filter holder, group handle; shower screen, shower plate, dispersion screen; steam wand, steam arm, steam pipe
group head, brew group; burr, grinding disc, grinder blade; beater, paddle; whisk, whip; dough hook, spiral hook
lint filter, fluff filter, lint screen; shock absorber, drum damper; door boot, door bellows
`;

const DESCRIPTIONS = `
assembly, assy, asm, asy, asmy, assem; kit, set; complete, compl, cpl; replacement, repl; universal, univ
left, lh, left hand; right, rh, right hand; upper, top, upr; lower, bottom, lwr, btm; middle, mid, centre, center
front, frt; rear, back; inner, inside, internal; outer, outside, external; adjustable, adj
stainless, stainless steel, ss, inox; aluminium, aluminum, alu; galvanised, galvanized, galv; ptfe, teflon
fkm, viton; nitrile, nbr, buna; silicone, silicon; fibre, fiber; disc, disk; mould, mold
grey, gray; black, blk; white, wht; clear, transparent; colour, color; heavy duty, hd
temperature, temp; control, ctrl, cntrl; switch, sw; valve, vlv; dispenser, disp; panel, pnl
electric, electrical, elec; diameter, dia; high, hi; low, lo; double, dual, twin; coarse, course
tooth, teeth; 2 speed, two speed; 2 way, two way; 3 way, three way
`;

export const TRADE_TERMS = [CONTROLS, ELECTRICS, GAS, WATER, COOLING, BODYWORK, OTHER_EQUIPMENT, DESCRIPTIONS].join('');
