<resources>
    <color name="app_background">#141618</color>
    <color name="app_primary">#45C088</color>
</resources>
