<resources>
    <color name="background">#F5F7FC</color>
    <color name="primary">#2443C4</color>
    <color name="bootsplash_background">#131f66</color>
</resources>
