import { JACKET_VIEW_BOX } from '@seamlight/core';

export const ATTRIBUTE_LOCATIONS = { led: 0, color: 1 };

const { x, y, width, height } = JACKET_VIEW_BOX;

/**
 * One point per LED and pass. `led` holds x, y, the radius, and 1 if lit or 0 if Dark, in view box units.
 * The first pass draws the glow and the LEDs that are off. The second draws those that are on over both.
 */
export const VERTEX_SHADER = `
attribute vec4 led;
attribute vec4 color;
uniform float isGlowPass;
uniform float pixelsPerUnit;
varying vec3 hue;
varying float level;
varying vec3 offColor;
varying float isGlow;

const vec3 OFF_COLOR = vec3(0.22, 0.2, 0.35);
const vec3 DARK_ZONE_COLOR = vec3(0.45, 0.45, 0.48);

void main() {
  float peak = max(color.r, max(color.g, color.b));
  float isOn = step(0.0001, peak * led.z);
  hue = color.rgb / max(peak, 0.001);
  // An LED's output is linear in its value and a screen's is not, so dim values are raised.
  level = pow(peak, 0.45);
  offColor = mix(DARK_ZONE_COLOR, OFF_COLOR, led.w);
  isGlow = isGlowPass * isOn;

  // The glow follows the dot's size, which keeps the overdraw of a dense strip low.
  float glowPassRadius = led.z * mix(1.0, 12.5, isOn);
  float radius = mix(led.z * 1.3 * isOn, glowPassRadius, isGlowPass);
  vec2 position = (led.xy - vec2(${x}, ${y})) / vec2(${width}, ${height});
  // A point is never smaller than a pixel, so one with no radius is moved outside the clip volume.
  float depth = radius > 0.0 ? 0.0 : 2.0;
  gl_Position = vec4(position.x * 2.0 - 1.0, 1.0 - position.y * 2.0, depth, 1.0);
  gl_PointSize = 2.0 * radius * pixelsPerUnit;
}`;

/** Writes premultiplied alpha, which is how each platform composites the view over the jacket outline. */
export const FRAGMENT_SHADER = `
precision mediump float;
varying vec3 hue;
varying float level;
varying vec3 offColor;
varying float isGlow;

void main() {
  float radial = length(gl_PointCoord * 2.0 - 1.0);
  if (isGlow > 0.5) {
    float falloff = max(1.0 - radial, 0.0);
    float alpha = level * (0.42 * pow(falloff, 2.2) + 0.5 * pow(falloff, 7.0));
    gl_FragColor = vec4(hue * alpha, alpha);
    return;
  }
  float core = (1.0 - smoothstep(0.15, 0.62, radial)) * level * level * 0.95;
  vec3 dotColor = mix(mix(offColor, hue, min(level * 1.15, 1.0)), vec3(1.0), core);
  float coverage = 1.0 - smoothstep(0.62, 0.88, radial);
  gl_FragColor = vec4(dotColor * coverage, coverage);
}`;
