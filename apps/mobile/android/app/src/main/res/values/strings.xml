<resources>
    <string name="app_name">Pochikana</string>
</resources>
