<!-- background and primary mirror the light palette in src/shared/theme. -->
<resources>
    <color name="background">#F8FAFD</color>
    <color name="primary">#0567DB</color>
    <color name="launcher_background">#0567DB</color>
</resources>
