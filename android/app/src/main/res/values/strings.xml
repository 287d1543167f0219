<resources>
    <string name="app_name">Streamside</string>
</resources>
