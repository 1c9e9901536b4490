@font-face {
  font-family: Bitter-Bold;
  src: url('../../../../src/assets/fonts/Bitter-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

.glyph {
  font-family: MaterialDesignIcons;
  font-weight: normal;
  line-height: 1;
}
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 10px;
}
.row > .glyph,
.tile .glyph {
  font-size: 20px;
}
.column {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  text-align: left;
}
.badge {
  padding: 2px 8px;
  border-radius: 12px;
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}

.lock-screen {
  display: flex;
  flex-direction: column;
  gap: 12px;
  box-sizing: border-box;
  width: 380px;
  height: min(854px, 100dvh - 22px);
  padding: 10px 14px 20px;
  border: 5px solid #17120e;
  border-radius: 28px;
  background: linear-gradient(#43594a, #1d261f);
  color: #f4ebdd;
  text-align: center;
}
.lock-screen > * {
  flex: none;
}
.lock-screen :is(p, button) {
  margin: 0;
  color: inherit;
}
.lock-screen strong {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.lock-screen small {
  color: #d5c3aa;
  font-size: 12px;
}
.lock-screen time {
  display: block;
  font-size: 68px;
  font-weight: 600;
  line-height: 1.1;
}
.placeholder {
  padding: 24px 16px;
  border: 1px dashed #f4ebdd66;
  border-radius: 22px;
}
.dynamic-island {
  align-self: center;
  width: 140px;
  height: 32px;
  padding: 0 14px;
  border-radius: 16px;
  background: #000;
}

.accessories {
  display: flex;
  justify-content: center;
  gap: 10px;
}
.rectangular-widget {
  min-width: 0;
  padding: 6px 12px;
  border-radius: 14px;
  background: #ffffff1f;
  text-align: left;
}
.circular-widget {
  position: relative;
  flex: none;
  width: 58px;
  height: 58px;
  padding: 0;
  border-radius: 50%;
  background: #ffffff1f;
  line-height: 1.2;
}
.circular-widget small {
  color: inherit;
  font-size: 11px;
}
.circular-widget svg {
  position: absolute;
  inset: 0;
  rotate: -90deg;
  fill: none;
  stroke: #fff;
  stroke-width: 4;
}

.live-activity {
  padding: 14px;
  border-radius: 22px;
  background: linear-gradient(#55402b, #35271a);
}
.live-activity strong {
  font: 17px/22px Bitter-Bold;
}
.live-activity .metric {
  font: 24px/28px Bitter-Bold;
}
.live-activity .tile {
  display: grid;
  place-items: center;
  width: 42px;
  height: 42px;
  border-radius: 12px;
  background: #ffffff14;
}
.live-activity .trailing {
  display: grid;
  justify-items: end;
}
.gauge {
  position: relative;
  display: block;
  height: 8px;
  margin: 14px 0 20px;
  border-radius: 4px;
  background: #ffffff24;
}
.gauge > * {
  position: absolute;
}
.gauge .target {
  height: 8px;
  border-radius: 4px;
  background: #9ccb9a;
}
.gauge .thumb {
  top: -3px;
  width: 10px;
  height: 10px;
  border: 2px solid #35271a;
  border-radius: 50%;
  background: #fbf3e4;
  translate: -50%;
}
.gauge small {
  top: 12px;
  translate: -50%;
}

.home-screen {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 12px;
}
.home-widget {
  display: flex;
  align-items: center;
  gap: 20px;
  padding: 14px;
  border: 1px solid #463a2e;
  border-radius: 22px;
  background: #2e251d;
}
.home-widget.medium {
  grid-column: span 2;
}
.home-widget .metric {
  font: 44px/56px Bitter-Bold;
}

.notifications {
  margin: 8px 0;
  padding: 0;
}
.notification {
  display: flex;
  align-items: center;
  margin-bottom: 8px;
  border-radius: 16px;
  background: #fffcf6;
}
.notification .column {
  margin: 0;
  background: none;
}
.notification small {
  color: #6b5b4a;
}
.notification .action {
  margin: 0 12px 0 0;
  background: #f3eada;
  font-weight: 600;
}
