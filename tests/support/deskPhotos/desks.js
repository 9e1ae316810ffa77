// What a sheet lies on and among. Each draws on a square of 1,000 units, with `between(least, most)` for chance.

const hsl = (hue, saturation, lightness, alpha = 1) =>
  `hsla(${Math.round(hue)}, ${Math.round(saturation)}%, ${Math.round(lightness)}%, ${alpha.toFixed(3)})`;

function box(context, color, ...bounds) {
  context.fillStyle = color;
  context.fillRect(...bounds);
}

export function oval(context, color, x, y, across, down = across, angle = 0) {
  context.fillStyle = color;
  context.beginPath();
  context.ellipse(x, y, across, down, angle, 0, 2 * Math.PI);
  context.fill();
}

function placed(context, x, y, angle, draw) {
  context.save();
  context.translate(x, y);
  context.rotate(angle);
  draw();
  context.restore();
}

const cover = (context, color) => box(context, color, 0, 0, 1000, 1000);
const nearlySquare = (between) => between(-0.3, 0.3) + (between(0, 1) < 0.5 ? Math.PI / 2 : 0);

function wood(context, between) {
  const [hue, lightness] = [between(20, 40), between(22, 68)];
  cover(context, hsl(hue, between(25, 50), lightness));
  placed(context, 500, 500, nearlySquare(between), () => {
    for (let y = -750; y < 750; y += between(1, 7)) {
      context.strokeStyle = hsl(hue, 45, lightness + between(-20, 8), between(0.1, 0.7));
      context.lineWidth = between(0.6, 5);
      context.beginPath();
      context.moveTo(-750, y);
      context.bezierCurveTo(-250, y + between(-14, 14), 250, y + between(-14, 14), 750, y);
      context.stroke();
    }
    const plank = between(170, 700);
    for (let y = -750; y < 750; y += plank) box(context, hsl(hue, 40, 12, 0.7), -750, y, 1500, 2.5);
  });
}

function cloth(context, between) {
  const [hue, lightness, check, thread] = [between(0, 360), between(15, 72), between(25, 70), between(3, 8)];
  cover(context, hsl(hue, between(5, 55), lightness));
  const [angle, plaid] = [between(0, 3), Math.max(0, between(-0.3, 0.35))];
  for (const turn of [0, Math.PI / 2]) {
    placed(context, 500, 500, angle + turn, () => {
      for (let y = -750; y < 750; y += 2 * check) box(context, hsl(0, 0, 95, plaid), -750, y, 1500, check);
      for (let y = -750; y < 750; y += thread)
        box(context, hsl(0, 0, 0, between(0.04, 0.2)), -750, y, 1500, thread / 2);
    });
  }
}

function stone(context, between) {
  const [hue, lightness, grain] = [between(0, 60), between(20, 62), between(1.5, 5)];
  cover(context, hsl(hue, 10, lightness));
  for (let left = between(1500, 9000); left > 0; left--) {
    const color = hsl(hue, 10, lightness + between(-22, 22));
    oval(context, color, between(0, 1000), between(0, 1000), between(0.6, grain));
  }
}

const white = (context, between) => cover(context, hsl(between(0, 360), between(0, 14), between(82, 96)));

const dark = (context, between) => cover(context, hsl(between(0, 360), between(0, 20), between(8, 35)));

const THINGS = [
  function pen(context, color) {
    box(context, color, -110, -6, 220, 12);
  },
  function notebook(context, color, between) {
    box(context, color, -120, -160, between(160, 320), between(200, 420));
  },
  function note(context) {
    box(context, '#f4e77c', -55, -55, 110, 110);
  },
  function envelope(context) {
    box(context, '#e9e7e2', -120, -65, 240, 130);
  },
  function phone(context) {
    box(context, '#15161a', -60, -125, 120, 250);
  },
  function mug(context) {
    oval(context, '#eeeeea', 0, 0, 68);
    oval(context, '#3a2414', 0, 0, 55);
  },
  function keyboard(context) {
    box(context, '#8c8e92', -225, -85, 450, 170);
    for (let key = 0; key < 44; key++) {
      const [x, y] = [-218 + 40 * (key % 11), -78 + 40 * Math.floor(key / 11)];
      box(context, '#202124', x, y, 35, 35);
      box(context, '#ddd', x + 14, y + 12, 5, 8);
    }
  },
];

function cluttered(context, between) {
  [wood, wood, cloth, dark][Math.floor(between(0, 4))](context, between);
  for (let left = between(5, 11); left > 0; left--) {
    const thing = THINGS[Math.floor(between(0, THINGS.length))];
    const color = hsl(between(0, 360), between(20, 70), between(15, 60));
    placed(context, between(0, 900), between(0, 1000), between(0, 6.3), () => thing(context, color, between));
  }
}

export const DESKS = { wood, cloth, white, cluttered, stone, dark };
