<resources>
    <color name="app_background">#FFFFFF</color>
    <color name="app_primary">#12804F</color>
    <color name="ic_launcher_background">#12804F</color>
</resources>
