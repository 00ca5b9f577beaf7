<resources>
    <color name="background">#17120F</color>
    <color name="primary">#F08A5D</color>
</resources>
