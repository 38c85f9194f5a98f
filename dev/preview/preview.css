@font-face {
  font-family: MaterialDesignIcons;
  src: url('/icons.ttf');
}

:root {
  color-scheme: dark;
}

body {
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 40px;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  color: #fff;
  background: #0b0b14;
  font:
    14px Roboto,
    system-ui,
    sans-serif;
}

#phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100dvh);
  overflow: hidden;
  border-radius: 24px;
  outline: 1px solid #2a2a4a;
}

#app {
  display: flex;
  height: 100%;
}

#panel {
  width: 400px;
  max-height: 100dvh;
  overflow-y: auto;
}

@media (max-width: 860px) {
  #phone {
    width: 100%;
    height: 100%;
    border-radius: 0;
    outline: none;
  }
  #panel {
    display: none;
  }
}

#panel h2 {
  margin: 20px 0 8px;
  color: #aaaacc;
  font-size: 12px;
  letter-spacing: 0.5px;
  text-transform: uppercase;
}

#panel label,
#panel p {
  display: flex;
  justify-content: space-between;
  align-items: center;
  min-height: 32px;
  margin: 0;
}

#panel select {
  width: 180px;
  padding: 4px;
}

.mast {
  transition: transform 400ms linear;
}

.lamp {
  fill: #33334a;
}

.lamp.on {
  fill: #ffb000;
  animation: flash 1s steps(1) infinite;
}

@keyframes flash {
  50% {
    fill: #5c4310;
  }
}

.alert-backdrop {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 60%);
}

.alert {
  width: 260px;
  padding: 24px 24px 12px;
  border-radius: 24px;
  background: #2b2b3d;
}

.alert h2 {
  margin: 0;
  font-size: 20px;
  font-weight: 500;
}

.alert p {
  color: #ccccdd;
  line-height: 1.4;
}

.alert div {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
}

.alert button {
  min-height: 48px;
  padding: 0 12px;
  border: 0;
  color: #a5b4fc;
  background: none;
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}

.alert button.destructive {
  color: #ff8a8a;
}

#panel svg {
  width: 100%;
  max-height: 46dvh;
}
