<resources>
    <color name="screen">#1a1a2e</color>
    <color name="card">#16213e</color>
    <color name="accent_text">#a5b4fc</color>
    <color name="led_panel">#08080c</color>
</resources>
