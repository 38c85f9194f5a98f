<resources>
    <string name="app_name">Wegbaken</string>
</resources>
