<resources>
    <string name="app_name">Tilth</string>
</resources>
